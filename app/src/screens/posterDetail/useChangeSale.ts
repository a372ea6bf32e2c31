import { isSold, type Poster, type PosterSale } from '@foldline/contract';
import { pick } from 'es-toolkit';
import { showErrorToast, showUndoToast } from '../../components/Toast';
import { useSetSale } from '../../hooks/usePosters';
import { ignoreError } from '../../services/errors';

function describeChange(previous: PosterSale, sale: PosterSale): string {
  if (!isSold(sale)) return 'Back in your collection';
  return isSold(previous) ? 'Sale changed' : 'Marked as sold';
}

/** Records, corrects or clears the sale of `poster`, and offers Undo. */
export function useChangeSale(poster: Poster) {
  const { mutateAsync, error, isPending } = useSetSale(poster.id);

  function changeSale(sale: PosterSale, onChanged?: () => void) {
    const previous = pick(poster, ['soldPriceCents', 'soldDate']);
    const undoChange = () => mutateAsync(previous).catch(showErrorToast);
    // Not the callbacks of `mutate`, which are skipped once the caller unmounts.
    mutateAsync(sale).then(() => {
      onChanged?.();
      showUndoToast(describeChange(previous, sale), undoChange);
    }, ignoreError);
  }

  return { changeSale, error, isPending };
}
