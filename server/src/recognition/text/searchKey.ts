import { normalizeText } from '../../catalog/normalizeTitle';

/** Only a to z and digits, since OCR is unreliable on spaces and punctuation. */
export function toSearchKey(text: string): string {
  return normalizeText(text).replace(/[^a-z0-9]/g, '');
}
