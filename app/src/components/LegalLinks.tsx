import { Linking, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { layout } from '../styles/layout';
import { TextLink } from './TextLink';

export function LegalLinks() {
  const { termsUrl, privacyUrl } = useServices().config;
  return (
    <View style={[layout.row, layout.centered]}>
      <TextLink
        role="link"
        variant="caption"
        label="Terms"
        onPress={() => void Linking.openURL(termsUrl)}
      />
      <TextLink
        role="link"
        variant="caption"
        label="Privacy"
        onPress={() => void Linking.openURL(privacyUrl)}
      />
    </View>
  );
}
