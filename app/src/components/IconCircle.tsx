import { View } from 'react-native';
import { layout } from '../styles/layout';
import { colors, type ColorName } from '../styles/tokens';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  background: ColorName;
  color?: ColorName;
  size?: number;
}

export function IconCircle({
  icon,
  background,
  color,
  size = 36,
}: IconCircleProps) {
  return (
    <View
      style={[
        layout.centered,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors[background],
        },
      ]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.4)} />
    </View>
  );
}
