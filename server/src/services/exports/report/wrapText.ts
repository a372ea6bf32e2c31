const graphemeSegmenter = new Intl.Segmenter('en');

/** Breaks at spaces, and inside a word only when it is wider than `width`. */
export function wrapText(
  text: string,
  measureWidth: (line: string) => number,
  width: number,
): string[] {
  const normalizedText = text.normalize('NFC').replace(/\s+/g, ' ');
  const isWithinWidth = (line: string) => measureWidth(line.trimEnd()) <= width;
  if (isWithinWidth(normalizedText)) return [normalizedText];

  const tokens = normalizedText
    .split(/(?<= )/)
    .flatMap(word =>
      isWithinWidth(word)
        ? word
        : Array.from(graphemeSegmenter.segment(word), part => part.segment),
    );
  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    if (line && !isWithinWidth(line + token)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += token;
  }
  return [...lines, line];
}
