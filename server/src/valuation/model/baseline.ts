import { clamp, meanBy, sumBy } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import {
  getOrdinaryCents,
  getPrior,
  getTypicalPrior,
} from '../prior/priorPrice';
import type { Baseline, PriorType } from './types';

/** The sum of squared level differences that the default slope is worth. */
const DEFAULT_SLOPE_WEIGHT = 4;

/**
 * Splits the log prior into the printing's typical `offset` from its work's
 * regular original, and the work's `level`, which an undated work lacks. A guide
 * that ranks works badly then still leaves a lobby card below the one sheet.
 */
function splitPrior(identity: Identity, priorType: PriorType) {
  const typical = getTypicalPrior(identity);
  const offset = Math.log(typical.cents / getOrdinaryCents(identity));
  const { cents, source } =
    priorType === 'guide' ? getPrior(identity) : typical;
  return { offset, level: source === 'none' ? null : Math.log(cents) - offset };
}

/** Learns by how much the prior is off, and how well it ranks works. */
export function fitBaseline(
  rows: readonly { identity: Identity; logPrice: number }[],
  priorType: PriorType,
): Baseline {
  const points = rows.map(({ identity, logPrice }) => {
    const { offset, level } = splitPrior(identity, priorType);
    return { level, target: logPrice - offset };
  });
  const intercept = meanBy(points, point => point.target);
  const known = points.flatMap(({ level, target }) =>
    level === null ? [] : { level, target },
  );
  const meanLevel = meanBy(known, point => point.level);
  const covariation = sumBy(
    known,
    ({ level, target }) => (level - meanLevel) * (target - intercept),
  );
  const variation = sumBy(known, ({ level }) => (level - meanLevel) ** 2);
  const levels = new Float64Array(known.map(point => point.level)).sort();
  return {
    priorType,
    intercept,
    slope: Math.max(
      0,
      (covariation + DEFAULT_SLOPE_WEIGHT) / (variation + DEFAULT_SLOPE_WEIGHT),
    ),
    levels:
      known.length === 0
        ? null
        : { min: levels[0]!, mean: meanLevel, max: levels.at(-1)! },
  };
}

export function applyBaseline(
  { priorType, intercept, slope, levels }: Baseline,
  identity: Identity,
): number {
  const { offset, level } = splitPrior(identity, priorType);
  if (level === null || levels === null) return intercept + offset;
  // Beyond the levels that have sold, the prior's differences stand.
  const soldLevel = clamp(level, levels.min, levels.max);
  return (
    intercept + offset + slope * (soldLevel - levels.mean) + (level - soldLevel)
  );
}
