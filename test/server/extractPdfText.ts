/** Returns the text items of every page, in drawing order. */
export async function extractPdfText(bytes: Uint8Array): Promise<string[]> {
  const { getDocumentProxy } = await import('unpdf');
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const texts: string[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    for (const item of (await page.getTextContent()).items) {
      if ('str' in item && item.str.trim()) texts.push(item.str);
    }
  }
  return texts;
}
