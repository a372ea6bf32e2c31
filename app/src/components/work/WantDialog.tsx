import { priceLimitSchema, type WantedPoster } from '@foldline/contract';
import { useState } from 'react';
import {
  useRemoveWantedPoster,
  useSaveWantedPoster,
} from '../../hooks/useWantedPosters';
import { parsePriceInput } from '../../utils/formInput';
import { formatPrice } from '../../utils/labels';
import { ActionError } from '../ActionError';
import { Dialog, DialogActions } from '../Dialog';
import { TextField } from '../TextField';
import { TextLink } from '../TextLink';
import { showToast } from '../Toast';

interface WantFormProps {
  workId: string;
  printingId: string;
  /** The entry to change. Without one, the dialog adds the printing. */
  wanted?: WantedPoster;
  onClose: () => void;
}

function WantForm({ workId, printingId, wanted, onClose }: WantFormProps) {
  const saveWanted = useSaveWantedPoster();
  const removeWanted = useRemoveWantedPoster();
  const [limitText, setLimitText] = useState(
    wanted?.limitCents ? formatPrice(wanted.limitCents) : '',
  );
  const [limitError, setLimitError] = useState<string>();
  const isBusy = saveWanted.isPending || removeWanted.isPending;

  const closeWithToast = (message: string) => ({
    onSuccess() {
      showToast(message);
      onClose();
    },
  });

  function submitForm() {
    const { cents: limitCents, error: parseError } = parsePriceInput(limitText);
    const error =
      parseError ??
      priceLimitSchema.safeParse(limitCents).error?.issues[0]?.message;
    setLimitError(error);
    if (error || isBusy) return;
    saveWanted.mutate(
      { workId, printingId, limitCents },
      closeWithToast(wanted ? 'Limit saved' : 'Added to your want list'),
    );
  }

  return (
    <>
      <TextField
        label="Most you would pay"
        note="Optional"
        placeholder="No limit"
        inputMode="decimal"
        value={limitText}
        error={limitError}
        onChangeText={setLimitText}
        onSubmitEditing={submitForm}
      />
      <ActionError error={saveWanted.error ?? removeWanted.error} />
      <DialogActions
        confirm={{
          label: wanted ? 'Save limit' : 'Add to want list',
          isBusy,
          onPress: submitForm,
        }}
        onCancel={onClose}
      />
      {wanted && (
        <TextLink
          label="Remove from want list"
          color="down"
          disabled={isBusy}
          onPress={() =>
            removeWanted.mutate(
              wanted.id,
              closeWithToast('Removed from your want list'),
            )
          }
        />
      )}
    </>
  );
}

export function WantDialog({
  description,
  ...formProps
}: WantFormProps & { description: string }) {
  return (
    <Dialog
      title={formProps.wanted ? 'Your limit' : 'I want this'}
      message={`${description}. Wanted posters stay out of your totals.`}
      onCancel={formProps.onClose}>
      <WantForm {...formProps} />
    </Dialog>
  );
}
