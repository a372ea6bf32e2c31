import { View } from 'react-native';
import type { PagedResource } from '../hooks/useResource';
import { layout } from '../styles/layout';
import { Disclaimer } from './Disclaimer';
import { LoadMoreButton } from './LoadMoreButton';

/** Ends a list of estimates that loads a page at a time. */
export function PagedListFooter({
  resource,
}: {
  resource: PagedResource<unknown>;
}) {
  return (
    <View style={layout.content}>
      <LoadMoreButton resource={resource} />
      <Disclaimer />
    </View>
  );
}
