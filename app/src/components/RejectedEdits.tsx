import { formatCount } from '@foldline/contract';
import { useRejectedEdits } from '../hooks/useRejectedEdits';
import { AppText } from './AppText';
import { RejectedEditCard } from './RejectedEditCard';

/** Moving many posters at once can be rejected for each of them. */
const MAX_CARD_COUNT = 3;

/** One card for each record with edits that the server did not take. */
export function RejectedEdits({ targetId }: { targetId?: string }) {
  const edits = useRejectedEdits().filter(
    edit => targetId === undefined || edit.targetId === targetId,
  );
  const hiddenCount = edits.length - MAX_CARD_COUNT;
  return (
    <>
      {edits.slice(0, MAX_CARD_COUNT).map(edit => (
        <RejectedEditCard key={edit.editIds[0]} edit={edit} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="detail" color="secondary" align="center">
          {`${formatCount(hiddenCount, 'more change')} to review after these`}
        </AppText>
      )}
    </>
  );
}
