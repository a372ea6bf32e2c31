import { View } from 'react-native';
import type { Resource } from '../hooks/useResource';
import { layout } from '../styles/layout';
import { LoadError } from './LoadError';
import { RowSkeletons } from './RowSkeletons';
import { StateMessage } from './StateMessage';
import { TopBar } from './TopBar';

/** The screen of a record that is loading, failed to load or was deleted. */
export function RecordUnavailable({
  noun,
  resource,
}: {
  noun: string;
  resource: Resource<unknown>;
}) {
  return (
    <View style={layout.screen}>
      <TopBar />
      <View style={layout.content}>
        {resource.isLoading && <RowSkeletons count={4} />}
        <LoadError resource={resource} />
        {resource.data === null && (
          <StateMessage
            icon="trash"
            title={`This ${noun} was deleted`}
            message="Go back to see the rest of your collections."
          />
        )}
      </View>
    </View>
  );
}
