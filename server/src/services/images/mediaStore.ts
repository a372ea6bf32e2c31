import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The server generates every `name`; none comes from a request unchecked. */
export interface MediaStore {
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with null when `name` does not exist. */
  read(name: string): Promise<Uint8Array | null>;
  /** In bytes, and 0 when `name` does not exist. */
  getSize(name: string): Promise<number>;
  /** Also succeeds when `name` does not exist. */
  remove(name: string): Promise<void>;
}

/** 256 subdirectories keep each one small. */
export function getMediaPath(directory: string, name: string): string {
  return path.join(directory, name.slice(0, 2), name);
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export async function createDiskMediaStore(
  directory: string,
): Promise<MediaStore> {
  await mkdir(directory, { recursive: true });
  const getFilePath = (name: string) => getMediaPath(directory, name);

  return {
    async write(name, bytes) {
      const filePath = getFilePath(name);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, bytes, { flush: true });
    },
    read: name => readFile(getFilePath(name)).catch(ignoreMissingFile),
    async getSize(name) {
      const stats = await stat(getFilePath(name)).catch(ignoreMissingFile);
      return stats?.size ?? 0;
    },
    remove: name => rm(getFilePath(name), { force: true }),
  };
}
