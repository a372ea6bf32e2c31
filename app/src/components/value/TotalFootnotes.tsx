import type { Totals } from '@foldline/contract';
import { describeUncertainty } from '../../utils/totalsText';
import { AppText } from '../AppText';
import { Disclaimer } from '../Disclaimer';

/** The small print under a total in a gradient header. */
export function TotalFootnotes({ totals }: { totals: Totals }) {
  const uncertainty = describeUncertainty(totals);
  return (
    <>
      {uncertainty !== '' && <AppText variant="caption">{uncertainty}</AppText>}
      <Disclaimer color="ink" align="left" />
    </>
  );
}
