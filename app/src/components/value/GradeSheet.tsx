import {
  GRADE_DESCRIPTIONS,
  GRADES,
  type Grade,
  type Valuation,
} from '@foldline/contract';
import { formatEstimatedValue, formatGrade } from '../../utils/labels';
import { Disclaimer } from '../Disclaimer';
import { OptionSheet } from '../OptionSheet';

export const GRADE_OPTIONS = GRADES.map(grade => ({
  value: grade,
  title: formatGrade(grade),
  description: GRADE_DESCRIPTIONS[grade].description,
}));

interface GradeSheetProps {
  selectedGrade: Grade;
  /** Adds the value at each grade. */
  valuation?: Valuation;
  onSelect: (grade: Grade) => void;
  onClose: () => void;
}

export function GradeSheet({
  selectedGrade,
  valuation,
  ...sheetProps
}: GradeSheetProps) {
  const amountByGrade = new Map(
    valuation?.gradeValues.map(({ grade, fairCents }) => [
      grade,
      formatEstimatedValue(fairCents, valuation.estimate),
    ]),
  );
  return (
    <OptionSheet
      title="What condition is it in?"
      description="Check the back and the edges too. Factory folds are not damage."
      options={GRADE_OPTIONS.map(option => ({
        ...option,
        amount: amountByGrade.get(option.value),
      }))}
      selectedValue={selectedGrade}
      footer={amountByGrade.size > 0 && <Disclaimer />}
      {...sheetProps}
    />
  );
}
