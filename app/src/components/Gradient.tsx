import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradientColors } from '../styles/tokens';

interface GradientProps {
  colors?: readonly string[];
  /** One per color. Stops ignore the alpha channel of their color on phones. */
  opacities?: readonly number[];
  start?: { x: number; y: number };
  end?: { x: number; y: number };
  style?: StyleProp<ViewStyle>;
}

/** By default the brand gradient, filling its parent. */
export function Gradient({
  colors = gradientColors,
  opacities,
  start = { x: 0, y: 1 },
  end = { x: 1, y: 0 },
  style = StyleSheet.absoluteFill,
}: GradientProps) {
  const id = useId();
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={id}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
                stopOpacity={opacities?.[index] ?? 1}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
