import { View } from 'react-native';
import { layout } from '../styles/layout';
import type { ColorName } from '../styles/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface FeatureRowProps {
  icon: IconName;
  background: ColorName;
  title: string;
  description: string;
}

export function FeatureRow({
  icon,
  background,
  title,
  description,
}: FeatureRowProps) {
  return (
    <View accessible style={layout.row}>
      <IconCircle icon={icon} background={background} />
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="detail" color="secondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}
