import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { StateMessage } from '../components/StateMessage';
import { layout } from '../styles/layout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <View style={[layout.content, layout.middle]}>
      <StateMessage
        icon="triangle-exclamation"
        iconBackground="cautionTint"
        title="Something went wrong"
        message="Everything that you saved is safe.">
        <Button label="Retry" onPress={resetErrorBoundary} />
      </StateMessage>
    </View>
  );
}
