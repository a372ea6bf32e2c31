import { AppText } from './AppText';

const MAX_FULL_SIZE_LENGTH = 11;

/** A screen's one large amount. Long amounts step down to fit a small phone. */
export function Figure({ children }: { children: string }) {
  return (
    <AppText
      variant={children.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'figure'}
      numberOfLines={1}
      adjustsFontSizeToFit>
      {children}
    </AppText>
  );
}
