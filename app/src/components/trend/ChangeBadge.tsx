import { isExpiryChange, type PriceChange } from '@foldline/contract';
import type { Tone } from '../../styles/tokens';
import { formatPercentChange } from '../../utils/labels';
import { getDirection } from '../../utils/priceDirection';
import { Badge } from '../Badge';

interface ChangeBadgeProps {
  change: Omit<PriceChange, 'spanDays'>;
  tone?: Tone;
}

/** Neutral for a change with no new sale. Draws nothing without history. */
export function ChangeBadge({ change, tone }: ChangeBadgeProps) {
  if (change.percentChange === null) return null;
  const direction = isExpiryChange(change)
    ? null
    : getDirection(change.percentChange);
  return (
    <Badge
      icon={direction?.icon}
      tone={tone ?? direction?.tone}
      label={formatPercentChange(change.percentChange)}
    />
  );
}
