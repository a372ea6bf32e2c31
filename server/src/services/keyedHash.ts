import { createHmac } from 'node:crypto';

export function computeKeyedHash(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('hex');
}
