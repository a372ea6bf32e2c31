import Svg, { Path, Rect } from 'react-native-svg';
import { colors, type ColorName } from '../styles/tokens';

/** An upright sheet with two fold lines and a rising line across it. */
export function BrandMark({
  height,
  color = 'ink',
}: {
  height: number;
  color?: ColorName;
}) {
  return (
    <Svg
      aria-hidden
      width={height * 0.75}
      height={height}
      viewBox="0 0 36 48"
      fill="none"
      stroke={colors[color]}>
      <Path d="M18 3v42M3 24h30" strokeWidth={1.25} strokeOpacity={0.35} />
      <Rect x={2} y={2} width={32} height={44} rx={5} strokeWidth={3} />
      <Path
        d="M8.5 32l7-8 5 4 7-12"
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
