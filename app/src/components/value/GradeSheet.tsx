import {
  formatDollars,
  GRADE_DESCRIPTIONS,
  GRADES,
  type Grade,
  type Valuation,
} from '@foldline/contract';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatGrade } from '../../utils/labels';
import { Disclaimer } from '../Disclaimer';
import { RadioOption } from '../RadioOption';
import { Sheet } from '../Sheet';

interface GradeSheetProps {
  selectedGrade: Grade;
  gradeValues?: Valuation['gradeValues'];
  onSelect: (grade: Grade) => void;
  onClose: () => void;
}

export function GradeSheet({
  selectedGrade,
  gradeValues = [],
  onSelect,
  onClose,
}: GradeSheetProps) {
  const valueByGrade = new Map(
    gradeValues.map(({ grade, fairCents }) => [
      grade,
      formatDollars(fairCents),
    ]),
  );

  function selectGrade(grade: Grade) {
    onSelect(grade);
    onClose();
  }

  return (
    <Sheet
      title="What condition is it in?"
      description="Check the back and the edges too. Factory folds are not damage."
      onClose={onClose}
      footer={gradeValues.length > 0 && <Disclaimer />}>
      <View role="radiogroup" aria-label="Condition" style={layout.stack}>
        {GRADES.map(grade => (
          <RadioOption
            key={grade}
            title={formatGrade(grade)}
            description={GRADE_DESCRIPTIONS[grade].description}
            value={valueByGrade.get(grade)}
            isSelected={grade === selectedGrade}
            onPress={() => selectGrade(grade)}
          />
        ))}
      </View>
    </Sheet>
  );
}
