import { countCharacters, MAX_LENGTH, type IsoDate } from '@foldline/contract';
import type { FormikProps } from 'formik';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KindField } from '../../components/KindField';
import { SectionTitle } from '../../components/SectionTitle';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { GradeSheet } from '../../components/value/GradeSheet';
import { space } from '../../styles/tokens';
import { formatGrade } from '../../utils/labels';
import { FIELD_LABELS, type FormValues } from './formValues';
import { PurchaseDateField } from './PurchaseDateField';
import { TagsField } from './TagsField';

type TextFieldName =
  | 'title'
  | 'year'
  | 'edition'
  | 'sizeLabel'
  | 'purchasePrice'
  | 'seller'
  | 'notes';

interface PosterFieldsProps {
  form: FormikProps<FormValues>;
  today: IsoDate;
  onFocusChange: (name: TextFieldName | null) => void;
}

export function PosterFields({
  form,
  today,
  onFocusChange,
}: PosterFieldsProps) {
  const [isGradeSheetOpen, setIsGradeSheetOpen] = useState(false);
  const { values, errors, touched, setFieldValue } = form;

  const bindText = (name: TextFieldName) => ({
    label: FIELD_LABELS[name],
    value: values[name],
    error: touched[name] ? errors[name] : undefined,
    onChangeText: (text: string) => setFieldValue(name, text),
    onFocus: () => onFocusChange(name),
    onBlur() {
      onFocusChange(null);
      void form.setFieldTouched(name);
    },
  });

  return (
    <>
      <TextField autoCapitalize="words" {...bindText('title')} />
      <KindField
        value={values.kind}
        onChange={kind => setFieldValue('kind', kind)}
      />
      <View style={styles.pair}>
        <TextField
          inputMode="numeric"
          style={styles.half}
          {...bindText('year')}
        />
        <SelectField
          label="Condition"
          value={formatGrade(values.conditionGrade)}
          onPress={() => setIsGradeSheetOpen(true)}
          style={styles.half}
        />
      </View>
      <View style={styles.pair}>
        <TextField
          placeholder="Original"
          style={styles.half}
          {...bindText('edition')}
        />
        <TextField
          placeholder="In inches"
          autoCorrect={false}
          style={styles.half}
          {...bindText('sizeLabel')}
        />
      </View>
      <SectionTitle title="Purchase" />
      <View style={styles.pair}>
        <TextField
          placeholder="US dollars"
          inputMode="decimal"
          style={styles.half}
          {...bindText('purchasePrice')}
        />
        <PurchaseDateField
          value={values.purchaseDate}
          today={today}
          error={errors.purchaseDate}
          onChange={date => setFieldValue('purchaseDate', date)}
          style={styles.half}
        />
      </View>
      <TextField placeholder="Shop, fair or auction" {...bindText('seller')} />
      <TagsField
        tags={values.tags}
        draft={values.tagDraft}
        error={errors.tags?.toString()}
        onChange={(tags, tagDraft) =>
          form.setValues({ ...values, tags, tagDraft })
        }
      />
      <TextField
        note={`${countCharacters(values.notes)} of ${MAX_LENGTH.notes}`}
        multiline
        {...bindText('notes')}
      />
      {isGradeSheetOpen && (
        <GradeSheet
          selectedGrade={values.conditionGrade}
          onSelect={grade => setFieldValue('conditionGrade', grade)}
          onClose={() => setIsGradeSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.lg,
  },
  half: { flexGrow: 1, width: 150 },
});
