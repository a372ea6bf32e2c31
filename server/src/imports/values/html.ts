import { decodeHTMLStrict } from 'entities';

const INLINE_TAG = /<\/?(?:[abiup]|br|em|strong|span|font|sup)\b[^<>]*>/gi;

/** For text that was copied out of a web page with its entities and inline tags. */
export function stripHtml(text: string): string {
  return decodeHTMLStrict(text.replace(INLINE_TAG, '')).trim();
}
