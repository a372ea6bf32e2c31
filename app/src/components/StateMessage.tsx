import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type ColorName } from '../styles/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface StateMessageProps {
  icon: IconName;
  iconBackground?: ColorName;
  title: string;
  message: string;
  /** The buttons for what to do next. */
  children?: ReactNode;
}

/** An empty, error or offline state. */
export function StateMessage({
  icon,
  iconBackground = 'lavender',
  title,
  message,
  children,
}: StateMessageProps) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} background={iconBackground} size={56} />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: space.sm, paddingVertical: space.lg },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
});
