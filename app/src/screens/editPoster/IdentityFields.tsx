import { useState } from 'react';
import { View } from 'react-native';
import { KindField } from '../../components/KindField';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { GradeSheet } from '../../components/value/GradeSheet';
import { layout } from '../../styles/layout';
import { formatGrade } from '../../utils/labels';
import type { PosterForm } from './usePosterForm';

export function IdentityFields({ form }: { form: PosterForm }) {
  const [isGradeSheetOpen, setIsGradeSheetOpen] = useState(false);
  const { values, bindText, setFieldValue } = form;
  return (
    <>
      <TextField autoCapitalize="words" {...bindText('title')} />
      <KindField
        value={values.kind}
        onChange={kind => setFieldValue('kind', kind)}
      />
      <View style={layout.fieldPair}>
        <TextField
          inputMode="numeric"
          style={layout.halfField}
          {...bindText('year')}
        />
        <SelectField
          label="Condition"
          value={formatGrade(values.conditionGrade)}
          onPress={() => setIsGradeSheetOpen(true)}
          style={layout.halfField}
        />
      </View>
      <View style={layout.fieldPair}>
        <TextField
          placeholder="Original"
          style={layout.halfField}
          {...bindText('edition')}
        />
        <TextField
          placeholder="In inches"
          autoCorrect={false}
          style={layout.halfField}
          {...bindText('sizeLabel')}
        />
      </View>
      {isGradeSheetOpen && (
        <GradeSheet
          selectedGrade={values.conditionGrade}
          onSelect={conditionGrade =>
            form.setValues({ ...values, conditionGrade, isGradeChosen: true })
          }
          onClose={() => setIsGradeSheetOpen(false)}
        />
      )}
    </>
  );
}
