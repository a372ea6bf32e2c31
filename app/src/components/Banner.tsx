import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { layout } from '../styles/layout';
import { colors, radius, space, tones, type Tone } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: BannerProps) {
  const { text, background } = tones[tone];
  useAnnouncement(tone === 'down' || tone === 'caution' ? message : undefined);
  return (
    <View
      role={tone === 'down' ? 'alert' : undefined}
      style={[
        layout.row,
        styles.banner,
        { backgroundColor: colors[background] },
      ]}>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="detail" color={text}>
            {message}
          </AppText>
        )}
      </View>
      {action && <TextLink variant="label" color={text} {...action} />}
    </View>
  );
}

export function ErrorBanner({ message }: { message: string }) {
  return <Banner icon="circle-exclamation" tone="down" message={message} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, borderRadius: radius.button },
  text: { flex: 1, paddingVertical: space.md },
});
