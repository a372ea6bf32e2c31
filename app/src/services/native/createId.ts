// Hermes has no `crypto.getRandomValues`, which uuid calls.
import 'react-native-get-random-values';
import { v4 } from 'uuid';

export function createId(): string {
  return v4();
}
