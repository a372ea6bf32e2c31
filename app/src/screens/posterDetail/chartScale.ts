import {
  countDaysBetween,
  type IsoDate,
  type PricePoint,
  type Trend,
} from '@foldline/contract';

/** Keeps markers at the extremes inside the canvas. */
const PADDING = 8;
/** Gives a flat line a range around it. */
const PRICE_MARGIN = 0.02;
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
  points: PricePoint[],
  sales: Trend['sales'],
  width: number,
  height: number,
) {
  const startDate = points[0]!.date;
  const dayCount = countDaysBetween(startDate, points.at(-1)!.date);
  const prices = [
    ...points.flatMap(point => [point.lowCents, point.highCents]),
    ...sales.map(sale => sale.adjustedCents),
  ];
  const ticks = computeTicks(
    Math.min(...prices) * (1 - PRICE_MARGIN),
    Math.max(...prices) * (1 + PRICE_MARGIN),
  );
  const [minCents, , maxCents] = ticks;

  const toX = (date: IsoDate) =>
    PADDING +
    (countDaysBetween(startDate, date) / dayCount) * (width - 2 * PADDING);
  const toY = (cents: number) =>
    PADDING +
    ((maxCents - cents) / (maxCents - minCents)) * (height - 2 * PADDING);

  function findNearestPoint(x: number): PricePoint {
    const getDistance = (point: PricePoint) => Math.abs(toX(point.date) - x);
    return points.reduce((nearest, point) =>
      getDistance(point) < getDistance(nearest) ? point : nearest,
    );
  }

  return { width, height, ticks, toX, toY, findNearestPoint };
}

export type ChartScale = ReturnType<typeof createChartScale>;
