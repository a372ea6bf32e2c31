import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconCircle } from '../IconCircle';
import { Panel } from '../Panel';

// An illustration: the server sends a free user no history.
const CURVE =
  'M0 72C30 72 40 56 70 58S110 72 140 54 190 36 220 44 270 26 300 22';

/** What a free user sees where a trend would be. */
export function LockedPreview({ message }: { message: string }) {
  const navigation = useNavigation();
  return (
    <Panel style={layout.stack}>
      <View aria-hidden style={[layout.centered, styles.illustration]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 300 96"
          preserveAspectRatio="none"
          fill="none"
          style={StyleSheet.absoluteFill}>
          <Path
            d={CURVE}
            stroke={colors.sky}
            strokeOpacity={0.3}
            strokeWidth={36}
            strokeLinecap="square"
          />
          <Path
            d={CURVE}
            stroke={colors.inactive}
            strokeWidth={2}
            strokeDasharray="5 5"
          />
        </Svg>
        <IconCircle
          icon="lock"
          background="ink"
          color="accentOnInk"
          size={52}
        />
      </View>
      <AppText role="heading" variant="section" align="center">
        Trends are part of Premium
      </AppText>
      <AppText variant="detail" color="secondary" align="center">
        {message}
      </AppText>
      <Button
        label="Unlock trends"
        onPress={() => navigation.navigate('Paywall', { reason: 'trends' })}
        style={styles.button}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  illustration: { height: 96 },
  button: { marginTop: space.sm },
});
