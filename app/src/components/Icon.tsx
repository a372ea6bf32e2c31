import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { colors, type ColorName } from '../styles/tokens';

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text around it carries the label. */
export function Icon({ name, size = 16, color = 'ink' }: IconProps) {
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
