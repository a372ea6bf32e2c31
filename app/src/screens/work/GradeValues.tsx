import { type Grade, type Valuation } from '@foldline/contract';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { colors, radius, space } from '../../styles/tokens';
import { formatEstimatedValue, formatGrade } from '../../utils/labels';

interface GradeValuesProps extends Pick<Valuation, 'gradeValues' | 'estimate'> {
  selectedGrade: Grade;
  onSelect: (grade: Grade) => void;
}

export function GradeValues({
  gradeValues,
  estimate,
  selectedGrade,
  onSelect,
}: GradeValuesProps) {
  if (gradeValues.length === 0) return null;
  return (
    <>
      <SectionTitle title="Value by condition" />
      <Panel role="radiogroup" aria-label="Condition" style={styles.grid}>
        {gradeValues.map(({ grade, fairCents }) => {
          const isSelected = grade === selectedGrade;
          return (
            <Touchable
              key={grade}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(grade)}
              style={[styles.cell, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                color={isSelected ? 'ink' : 'secondary'}>
                {formatGrade(grade)}
              </AppText>
              <AppText variant="label">
                {formatEstimatedValue(fairCents, estimate)}
              </AppText>
            </Touchable>
          );
        })}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  cell: { width: '50%', padding: space.sm, borderRadius: radius.button },
  selected: { backgroundColor: colors.selected },
});
