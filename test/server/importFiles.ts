import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import writeWorkbook, {
  type SheetData,
} from 'write-excel-file/universal-single-thread';

export const SALES_HEADER = 'source,source_item_id,title,sold_price,sold_at';

/** A temporary directory for files to import. The caller removes it. */
export function createImportFiles() {
  const directory = mkdtempSync(path.join(tmpdir(), 'foldline-import-'));
  let fileCount = 0;

  function writeFile(fileName: string, content: string | Uint8Array): string {
    const filePath = path.join(directory, fileName);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
    return filePath;
  }

  return {
    directory,
    writeFile,
    writeCsv: (...lines: string[]) =>
      writeFile(`${++fileCount}.csv`, `${lines.join('\n')}\n`),
    removeAll: () => rmSync(directory, { recursive: true }),
  };
}

export async function createWorkbook(
  sheets: { sheet: string; data: SheetData }[],
): Promise<Buffer> {
  return Buffer.from(await writeWorkbook(sheets).toArrayBuffer());
}
