import Svg, { Polyline } from 'react-native-svg';
import { colors, type ColorName } from '../../styles/tokens';

const WIDTH = 48;
const HEIGHT = 24;
const STROKE_WIDTH = 2;

export function Sparkline({
  values,
  color,
}: {
  values: readonly number[];
  color: ColorName;
}) {
  const max = Math.max(...values);
  const span = max - Math.min(...values);
  const points = values.map(
    (value, index) =>
      `${(index / (values.length - 1)) * WIDTH},${(span === 0 ? 0.5 : (max - value) / span) * HEIGHT}`,
  );
  const viewBox = [
    -STROKE_WIDTH,
    -STROKE_WIDTH,
    WIDTH + 2 * STROKE_WIDTH,
    HEIGHT + 2 * STROKE_WIDTH,
  ];
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT} viewBox={viewBox.join(' ')}>
      <Polyline
        points={points.join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
