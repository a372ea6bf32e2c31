import { View } from 'react-native';
import { Button } from '../../components/Button';
import { StateMessage } from '../../components/StateMessage';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import { layout } from '../../styles/layout';

export function NoCollections({ onCreate }: { onCreate: () => void }) {
  const openScanner = useOpenScanner();
  return (
    <StateMessage
      icon="layer-group"
      title="No collections yet"
      message="Photograph a poster to learn what it is worth, then keep it in a collection.">
      <View style={layout.row}>
        <Button
          variant="secondary"
          icon="plus"
          label="Create"
          onPress={onCreate}
          style={layout.fill}
        />
        <Button
          icon="camera"
          label="Scan"
          onPress={openScanner}
          style={layout.fill}
        />
      </View>
    </StateMessage>
  );
}
