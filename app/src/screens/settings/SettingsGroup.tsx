import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListPanel } from '../../components/Panel';
import { layout } from '../../styles/layout';

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={layout.stack}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <ListPanel>{children}</ListPanel>
    </View>
  );
}
