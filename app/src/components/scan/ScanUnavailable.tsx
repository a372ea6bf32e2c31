import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { StateMessage } from '../StateMessage';
import { TopBar } from '../TopBar';

/** The screen of a scan that has been saved or discarded. */
export function ScanUnavailable() {
  return (
    <View style={layout.screen}>
      <TopBar exit="close" />
      <View style={layout.content}>
        <StateMessage
          icon="circle-check"
          title="This scan was saved or discarded"
          message="If it was saved, the poster is in your collections."
        />
      </View>
    </View>
  );
}
