import {
  MIN_YEAR,
  type Grade,
  type Valuation,
  type ValuedWork,
} from '@foldline/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { CollectionPickerSheet } from '../../components/collection/CollectionPickerSheet';
import { showErrorToast, showToast } from '../../components/Toast';
import { WantDialog } from '../../components/work/WantDialog';
import { useAddPoster } from '../../hooks/useAddPoster';
import {
  useRemoveWantedPoster,
  useWantedPosters,
} from '../../hooks/useWantedPosters';
import { layout } from '../../styles/layout';
import { formatGrade, joinDetails } from '../../utils/labels';
import { describeSelectedPrinting } from '../../utils/printings';

function toManualEntry({ id, title, kind, year }: ValuedWork) {
  const isAcceptedYear =
    year !== null && year >= MIN_YEAR && year <= new Date().getFullYear();
  return { workId: id, title, kind, year: isAcceptedYear ? year : undefined };
}

interface WorkActionsProps {
  work: ValuedWork;
  valuation: Valuation;
  /** Undefined leaves the new poster's grade assumed. */
  chosenGrade?: Grade;
  /** True while `valuation` is still that of the previous choice. */
  disabled: boolean;
}

export function WorkActions({
  work,
  valuation,
  chosenGrade,
  disabled,
}: WorkActionsProps) {
  const { printingId, printings } = valuation;
  const addPoster = useAddPoster();
  const removeWanted = useRemoveWantedPoster();
  const wanted = useWantedPosters().data?.find(
    item => item.printingId === printingId,
  );
  const [openAction, setOpenAction] = useState<'own' | 'want' | null>(null);
  const [shouldRemoveWanted, setShouldRemoveWanted] = useState(true);
  const closeAction = () => setOpenAction(null);
  const description = joinDetails(
    work.title,
    describeSelectedPrinting(valuation),
  );

  function addToCollection(collection: { id: string; name: string }) {
    const poster = {
      collectionId: collection.id,
      manual: toManualEntry(work),
      conditionGrade: chosenGrade,
      // The default printing was not chosen, so it stays unconfirmed.
      printingId: printingId === printings[0]?.id ? undefined : printingId,
    };
    addPoster.mutate(poster, {
      onSuccess() {
        closeAction();
        showToast(`Added to ${collection.name}`);
        if (wanted && shouldRemoveWanted) {
          removeWanted.mutate(wanted.id, { onError: showErrorToast });
        }
      },
    });
  }

  return (
    <View style={layout.row}>
      <Button
        variant="secondary"
        label={wanted ? 'Change limit' : 'I want this'}
        disabled={disabled}
        onPress={() => setOpenAction('want')}
        style={layout.fill}
      />
      <Button
        label="I own this"
        isBusy={addPoster.isPending}
        disabled={disabled}
        onPress={() => setOpenAction('own')}
        style={layout.fill}
      />
      {openAction === 'want' && (
        <WantDialog
          workId={work.id}
          printingId={printingId}
          wanted={wanted}
          description={description}
          onClose={closeAction}
        />
      )}
      {openAction === 'own' && (
        <CollectionPickerSheet
          title="Add to a collection"
          verb="Add"
          action={addPoster}
          onConfirm={addToCollection}
          onClose={closeAction}>
          <AppText variant="detail" color="secondary">
            {`${joinDetails(description, formatGrade(valuation.conditionGrade))}. This uses no scan.`}
          </AppText>
          {wanted && (
            <CheckboxRow
              label="Take it off my want list"
              isChecked={shouldRemoveWanted}
              onChange={setShouldRemoveWanted}
            />
          )}
        </CollectionPickerSheet>
      )}
    </View>
  );
}
