import type { Sale } from '@foldline/contract';
import { useSaleShare } from '../../hooks/useShares';
import { formatSoldPrice } from '../../utils/labels';
import { AppText } from '../AppText';
import { ShareButton } from './ShareButton';

/** For a sale that the user added. */
export function ShareSaleButton({ sale }: { sale: Sale }) {
  return (
    <ShareButton
      control={useSaleShare(sale.id)}
      subject={`the ${formatSoldPrice(sale)} sale`}>
      <AppText variant="detail">
        It will count toward everyone’s values. Other collectors will see the
        poster’s title and printing, and the price, date, place, condition and
        link that you entered. Your name is never shared.
      </AppText>
    </ShareButton>
  );
}
