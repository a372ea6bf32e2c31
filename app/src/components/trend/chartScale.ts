import {
  countDaysBetween,
  type IsoDate,
  type PricePoint,
  type Trend,
} from '@foldline/contract';
import { groupBy } from 'es-toolkit';

/** A total's points have no low and high. */
export type ChartPoint = Pick<PricePoint, 'date' | 'fairCents'> &
  Partial<PricePoint>;

/** Keeps markers at the extremes inside the canvas. */
const PADDING = 8;
/** Gives a flat line a range around it, as a share of its value. */
const FLAT_MARGIN = 0.02;
/** Separates sales of one day and price, so that each can be counted. */
const DOT_OFFSET = 5;
const STEP_MULTIPLES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** Three evenly spaced whole-dollar ticks that enclose the range, in cents. */
export function computeTicks(
  minCents: number,
  maxCents: number,
): [number, number, number] {
  for (let magnitude = 100; ; magnitude *= 10) {
    for (const multiple of STEP_MULTIPLES) {
      const step = multiple * magnitude;
      const first = Math.floor(minCents / magnitude) * magnitude;
      if (step % 100 === 0 && first + 2 * step >= maxCents)
        return [first, first + step, first + 2 * step];
    }
  }
}

/** Maps dates and prices to canvas positions. Needs at least two points. */
export function createChartScale(
  points: ChartPoint[],
  sales: Trend['sales'],
  width: number,
  height: number,
) {
  const startDate = points[0]!.date;
  const dayCount = countDaysBetween(startDate, points.at(-1)!.date);
  const prices = [
    ...points.flatMap(point => [
      point.lowCents ?? point.fairCents,
      point.highCents ?? point.fairCents,
    ]),
    ...sales.map(sale => sale.adjustedCents),
  ];
  const lowestCents = Math.min(...prices);
  const highestCents = Math.max(...prices);
  const marginCents =
    lowestCents === highestCents ? lowestCents * FLAT_MARGIN : 0;
  const ticks = computeTicks(
    lowestCents - marginCents,
    highestCents + marginCents,
  );
  const [minCents, , maxCents] = ticks;

  const toX = (date: IsoDate) =>
    PADDING +
    (countDaysBetween(startDate, date) / dayCount) * (width - 2 * PADDING);
  const toY = (cents: number) =>
    PADDING +
    ((maxCents - cents) / (maxCents - minCents)) * (height - 2 * PADDING);

  function findNearestPoint(x: number): ChartPoint {
    const getDistance = (point: ChartPoint) => Math.abs(toX(point.date) - x);
    return points.reduce((nearest, point) =>
      getDistance(point) < getDistance(nearest) ? point : nearest,
    );
  }

  const saleDots = Object.values(
    groupBy(
      sales,
      sale =>
        `${sale.soldAt} ${Math.round(toY(sale.adjustedCents) / DOT_OFFSET)}`,
    ),
  ).flatMap(group =>
    group.map(({ soldAt, adjustedCents }, index) => {
      const inwardSign = toX(soldAt) > width / 2 ? -1 : 1;
      return {
        x: toX(soldAt) + inwardSign * index * DOT_OFFSET,
        y: toY(adjustedCents),
      };
    }),
  );

  return { width, height, ticks, saleDots, toX, toY, findNearestPoint };
}

export type ChartScale = ReturnType<typeof createChartScale>;
