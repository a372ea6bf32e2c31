import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
} from '../styles/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const isDisplaySize =
    typography[variant].fontSize >= typography.title.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? 1.2 : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
