import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { ignoreError } from '../services/errors';

/** Width over height. Undefined until measured, and for a portrait image. */
export function useLandscapeRatio(uri: string | null): number | undefined {
  const [ratio, setRatio] = useState<number>();
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setRatio(width > height ? width / height : undefined),
      ignoreError,
    );
  }, [uri]);
  return ratio;
}
