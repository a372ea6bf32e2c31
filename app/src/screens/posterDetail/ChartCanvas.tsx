import type { PricePoint, Trend } from '@foldline/contract';
import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import { colors } from '../../styles/tokens';
import type { ChartScale } from './chartScale';

interface ChartCanvasProps {
  points: PricePoint[];
  sales: Trend['sales'];
  scale: ChartScale;
  markedPoint: PricePoint;
}

export function ChartCanvas({
  points,
  sales,
  scale,
  markedPoint,
}: ChartCanvasProps) {
  const { width, height, ticks, toX, toY } = scale;
  const listVertices = (field: 'lowCents' | 'fairCents' | 'highCents') =>
    points.map(point => `${toX(point.date)} ${toY(point[field])}`);
  const bandVertices = [
    ...listVertices('highCents'),
    ...listVertices('lowCents').reverse(),
  ];
  const markerX = toX(markedPoint.date);

  return (
    <Canvas style={{ width, height }}>
      {ticks.map(cents => (
        <Line
          key={cents}
          p1={{ x: 0, y: toY(cents) }}
          p2={{ x: width, y: toY(cents) }}
          color={colors.divider}
          strokeWidth={1}
        />
      ))}
      <Path
        path={`M${bandVertices.join('L')}Z`}
        color={colors.sky}
        opacity={0.32}
      />
      <Line
        p1={{ x: markerX, y: 0 }}
        p2={{ x: markerX, y: height }}
        color={colors.fieldBorder}
        strokeWidth={1}
      />
      <Path
        path={`M${listVertices('fairCents').join('L')}`}
        color={colors.ink}
        style="stroke"
        strokeWidth={2.5}
        strokeCap="round"
        strokeJoin="round"
      />
      {sales.map(({ soldAt, adjustedCents }, index) => (
        <Group
          key={index}
          transform={[
            { translateX: toX(soldAt) },
            { translateY: toY(adjustedCents) },
          ]}>
          <Circle cx={0} cy={0} r={4.5} color={colors.violet} />
          <Circle cx={0} cy={0} r={2.5} color={colors.white} />
        </Group>
      ))}
      <Circle
        cx={markerX}
        cy={toY(markedPoint.fairCents)}
        r={5}
        color={colors.ink}
      />
    </Canvas>
  );
}
