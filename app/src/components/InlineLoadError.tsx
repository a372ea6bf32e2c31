import { Banner } from './Banner';
import type { Resource } from '../hooks/useResource';

/** The error or offline state of one part of a screen. */
export function InlineLoadError({
  subject,
  resource,
}: {
  subject: string;
  resource: Resource<unknown>;
}) {
  if (!resource.error) return null;
  if (resource.error.code === 'offline')
    return (
      <Banner
        tone="neutral"
        icon="wifi"
        message={`The ${subject} will show when you are online.`}
      />
    );
  return (
    <Banner
      tone="caution"
      icon="triangle-exclamation"
      message={`The ${subject} did not load.`}
      action={{ label: 'Retry', onPress: resource.refetch }}
    />
  );
}
