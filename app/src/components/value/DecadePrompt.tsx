import { MIN_YEAR } from '@foldline/contract';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { OptionSheet } from '../OptionSheet';

function listDecadeOptions() {
  return range(MIN_YEAR, new Date().getFullYear() + 1, 10)
    .reverse()
    .map(decade => ({ value: decade, title: `${decade}s` }));
}

/** Asks for the one fact that an undated poster needs to get an estimate. */
export function DecadePrompt({
  decade,
  onSelect,
}: {
  decade: number | null;
  onSelect: (decade: number) => void;
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {decade === null && (
        <AppText variant="detail" color="secondary">
          Tell us roughly when it was printed, and we can estimate its value.
        </AppText>
      )}
      <Button
        variant={decade === null ? 'primary' : 'secondary'}
        icon="calendar"
        label={
          decade === null ? 'Choose the decade' : `Printed in the ${decade}s`
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="When was it printed?"
          description="A guess is enough. The small print often has a date."
          options={listDecadeOptions()}
          selectedValue={decade}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
