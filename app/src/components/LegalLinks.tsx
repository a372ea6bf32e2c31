import { Linking, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { layout } from '../styles/layout';
import { TextLink } from './TextLink';
import { showErrorToast } from './Toast';

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useServices().config;
  return (
    <View style={[layout.row, layout.centered]}>
      <TextLink
        role="link"
        variant="caption"
        label="Terms"
        onPress={() => Linking.openURL(termsUrl).catch(showErrorToast)}
      />
      <TextLink
        role="link"
        variant="caption"
        label="Privacy"
        onPress={() => Linking.openURL(privacyUrl).catch(showErrorToast)}
      />
    </View>
  );
}
