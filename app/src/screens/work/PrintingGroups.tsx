import { formatCount, type Printing } from '@foldline/contract';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListPanel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { TextLink } from '../../components/TextLink';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatSize } from '../../utils/labels';
import { formatPrintingValue } from '../../utils/printings';

/** Shown at first, besides the selected group and the reproduction. */
const LEADING_GROUP_COUNT = 2;

interface PrintingGroupsProps {
  printings: Printing[];
  selectedId: string;
  onSelect: (printingId: string) => void;
}

function describeSize({ sizeLabel, type }: Printing): string {
  if (sizeLabel) return formatSize(sizeLabel);
  return type === 'reproduction' ? 'Any size' : 'Size not recorded';
}

/** The sizes of one release, under the advice on how to recognize it. */
function PrintingGroup({
  printings,
  selectedId,
  onSelect,
}: PrintingGroupsProps) {
  const { name, howToTell } =
    printings.find(({ id }) => id === selectedId) ?? printings[0]!;
  return (
    <View role="radiogroup" aria-label={name} style={styles.group}>
      <AppText variant="strong">{name}</AppText>
      <AppText variant="caption" color="secondary">
        {formatSize(howToTell)}
      </AppText>
      {printings.map(printing => {
        const isSelected = printing.id === selectedId;
        return (
          <Touchable
            key={printing.id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${describeSize(printing)}, ${formatPrintingValue(printing)}`}
            onPress={() => onSelect(printing.id)}
            style={layout.row}>
            <Icon
              name={isSelected ? 'circle-check' : 'circle'}
              color={isSelected ? 'ink' : 'divider'}
            />
            <AppText
              variant={isSelected ? 'label' : 'detail'}
              style={layout.fill}>
              {describeSize(printing)}
            </AppText>
            <AppText variant="label">{formatPrintingValue(printing)}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PrintingGroups({
  printings,
  ...groupProps
}: PrintingGroupsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = Object.values(groupBy(printings, ({ name }) => name)).filter(
    (group, index) =>
      isExpanded ||
      index < LEADING_GROUP_COUNT ||
      group.some(
        ({ id, type }) =>
          id === groupProps.selectedId || type === 'reproduction',
      ),
  );
  const hiddenCount = printings.length - groups.flat().length;
  const hasModelEstimate = printings.some(
    ({ estimate }) => estimate?.method === 'model',
  );
  return (
    <>
      <SectionTitle
        title="Printings"
        action={
          hasModelEstimate && (
            <AppText variant="caption" color="secondary">
              ≈ marks an AI estimate
            </AppText>
          )
        }
      />
      <ListPanel>
        {groups.map(group => (
          <PrintingGroup key={group[0]!.id} printings={group} {...groupProps} />
        ))}
        {hiddenCount > 0 && (
          <TextLink
            label={`Show ${formatCount(hiddenCount, 'more printing')}`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListPanel>
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: space.md, paddingBottom: space.xs },
});
