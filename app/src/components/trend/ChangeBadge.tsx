import type { Tone } from '../../styles/tokens';
import { formatPercentChange } from '../../utils/labels';
import { getDirection } from '../../utils/priceDirection';
import { Badge } from '../Badge';

export function ChangeBadge({
  percent,
  tone,
}: {
  percent: number;
  tone?: Tone;
}) {
  const direction = getDirection(percent);
  return (
    <Badge
      icon={direction.icon}
      tone={tone ?? direction.tone}
      label={formatPercentChange(percent)}
    />
  );
}
