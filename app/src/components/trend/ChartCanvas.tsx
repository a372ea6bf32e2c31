import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import { colors } from '../../styles/tokens';
import type { ChartPoint, ChartScale } from './chartScale';

interface ChartCanvasProps {
  points: ChartPoint[];
  scale: ChartScale;
  markedPoint: ChartPoint;
}

export function ChartCanvas({ points, scale, markedPoint }: ChartCanvasProps) {
  const { width, height, ticks, saleDots, toX, toY } = scale;
  const listVertices = (getCents: (point: ChartPoint) => number) =>
    points.map(point => `${toX(point.date)} ${toY(getCents(point))}`);
  // Without a low and a high, the band is the area under the line.
  const bandVertices = [
    ...listVertices(point => point.highCents ?? point.fairCents),
    ...listVertices(point => point.lowCents ?? ticks[0]).reverse(),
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
        path={`M${listVertices(point => point.fairCents).join('L')}`}
        color={colors.ink}
        style="stroke"
        strokeWidth={2.5}
        strokeCap="round"
        strokeJoin="round"
      />
      {saleDots.map(({ x, y }, index) => (
        <Group key={index}>
          <Circle cx={x} cy={y} r={4.5} color={colors.violet} />
          <Circle cx={x} cy={y} r={2.5} color={colors.white} />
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
