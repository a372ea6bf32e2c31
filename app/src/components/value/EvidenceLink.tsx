import { formatCount, type Valuation } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { EvidenceSheet, type EvidenceProps } from './EvidenceSheet';

function describeCompCount({ compCount, estimate }: Valuation): string {
  const sales = formatCount(compCount, 'sale');
  const ownCount = estimate?.ownCompCount ?? 0;
  if (ownCount === 0) return sales;
  return ownCount === compCount
    ? `Your ${sales}`
    : `${sales}, ${ownCount} yours`;
}

/** The comp count, which opens the evidence. */
export function EvidenceLink(props: EvidenceProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = describeCompCount(props.valuation);
  return (
    <>
      <Touchable
        aria-label={`${label}. How we got this`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.link}>
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
        <Icon name="chevron-right" size={11} color="secondary" />
      </Touchable>
      {isSheetOpen && (
        <EvidenceSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    // Offsets the height of the touch target.
    marginVertical: -space.md,
  },
});
