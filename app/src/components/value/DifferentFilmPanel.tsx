import type { Valuation } from '@foldline/contract';
import { getSelectedPrinting } from '../../utils/printings';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { layout } from '../../styles/layout';
import { Panel } from '../Panel';

/** Offers a way out when a film's typed year was taken for a re-release. */
export function DifferentFilmPanel({
  valuation,
  onPress,
}: {
  valuation: Valuation;
  onPress: () => void;
}) {
  const selected = getSelectedPrinting(valuation);
  const originalYear = valuation.printings[0]?.year;
  if (selected?.type !== 'rerelease' || !selected.year || !originalYear)
    return null;
  return (
    <Panel style={layout.stack}>
      <AppText variant="detail" color="secondary">
        {`We took ${selected.year} for a re-release of the ${originalYear} film.`}
      </AppText>
      <Button
        variant="secondary"
        label="A different film of this name"
        onPress={onPress}
      />
    </Panel>
  );
}
