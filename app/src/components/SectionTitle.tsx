import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../styles/layout';
import { AppText } from './AppText';

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}) {
  return (
    <View style={layout.splitRow}>
      <AppText role="heading" variant="section" style={layout.shrink}>
        {title}
      </AppText>
      {action}
    </View>
  );
}
