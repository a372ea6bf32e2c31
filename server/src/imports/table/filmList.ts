import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { RecordSource } from './types';

const filmListSchema = z.array(
  z.object({
    title: z.union([z.string(), z.number()]).nullish(),
    year: z.union([z.string(), z.number()]).nullish(),
    cast: z.array(z.string()).nullish(),
  }),
);

/** Presents a wikipedia-movie-data JSON file as a catalog table. */
export async function openFilmList(filePath: string): Promise<RecordSource[]> {
  const text = new TextDecoder().decode(await readFile(filePath));
  let films: z.infer<typeof filmListSchema>;
  try {
    films = filmListSchema.parse(JSON.parse(text));
  } catch (error) {
    const detail =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(
      `The file is not a JSON list of films with title, year and cast: ${detail.slice(0, 200)}`,
      { cause: error },
    );
  }
  const records = [
    ['title', 'kind', 'year', 'credits'],
    ...films.map(({ title, year, cast }) =>
      [title, 'movie', year, cast?.join(';')].map(value => String(value ?? '')),
    ),
  ].map((cells, line) => ({ line, cells }));
  return [{ readRecords: () => records }];
}
