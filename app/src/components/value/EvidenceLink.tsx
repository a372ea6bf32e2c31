import { formatCount, type Valuation } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { colors, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { EvidenceSheet } from './EvidenceSheet';

/** The last row of a value panel: the comp count, which opens the evidence. */
export function EvidenceLink({ valuation }: { valuation: Valuation }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <View style={[layout.fill, layout.splitRow]}>
          <AppText variant="label">
            {formatCount(valuation.compCount, 'comparable US sale')}
          </AppText>
          <AppText variant="caption" color="secondary">
            How we got this
          </AppText>
        </View>
        <Icon name="chevron-right" size={10} color="secondary" />
      </Touchable>
      {isSheetOpen && (
        <EvidenceSheet
          valuation={valuation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginBottom: -space.md,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
