import {
  EXCLUSION_LABELS,
  MIN_COMP_COUNT,
  type AddedSale,
  type Description,
  type Valuation,
} from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddSale, type OwnRecord } from '../../hooks/useSales';
import { space } from '../../styles/tokens';
import { formatGrade, formatSize, joinDetails } from '../../utils/labels';
import { toLocalDate } from '../../utils/localDate';
import { getSelectedPrinting } from '../../utils/printings';
import { ActionError } from '../ActionError';
import { Button } from '../Button';
import { DateField } from '../DateField';
import { OptionSheet } from '../OptionSheet';
import { SelectField } from '../SelectField';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { showToast } from '../Toast';
import { GRADE_OPTIONS } from '../value/GradeSheet';
import { OwnSaleList } from './OwnSaleList';
import { SALE_SOURCES, useSaleForm } from './useSaleForm';

const NO_GRADE_LABEL = 'Not stated';

interface AddSaleSheetProps {
  record: OwnRecord;
  poster: Pick<Description, 'title' | 'year'>;
  valuation: Valuation;
  onClose: () => void;
}

export function AddSaleSheet({
  record,
  poster,
  valuation,
  onClose,
}: AddSaleSheetProps) {
  const addSale = useAddSale(record);
  const [openField, setOpenField] = useState<'source' | 'grade' | null>(null);
  // A sheet's text inputs are uncontrolled, so a new key is what empties them.
  const [addedCount, setAddedCount] = useState(0);
  const today = toLocalDate(new Date());
  const isLastMissing = valuation.compCount === MIN_COMP_COUNT - 1;

  function finishAdding({ id, valuation: { ownSales } }: AddedSale) {
    const reason = ownSales.find(sale => sale.id === id)?.reason;
    if (reason)
      showToast(`Added, but left out: ${EXCLUSION_LABELS[reason]}`, 'notice');
    else showToast('Sale added');
    if (isLastMissing && !reason) return onClose();
    form.resetForm();
    setAddedCount(count => count + 1);
  }

  const form = useSaleForm(today, fields =>
    addSale.mutate(fields, { onSuccess: finishAdding }),
  );
  const { values } = form;
  const errors = form.submitCount > 0 ? form.errors : {};
  const printingLabel = formatSize(getSelectedPrinting(valuation)?.label ?? '');

  return (
    <>
      <Sheet
        title="Add a sale"
        description={`${joinDetails(poster.title, poster.year, printingLabel)}. Only you see the sales that you add, unless you share one.`}
        isDirty={form.dirty}
        onClose={onClose}
        footer={
          <>
            <ActionError error={addSale.error} />
            <Button
              label={isLastMissing ? 'Add the third sale' : 'Add this sale'}
              isBusy={addSale.isPending}
              onPress={form.submitForm}
            />
          </>
        }>
        <OwnSaleList sales={valuation.ownSales} />
        <View key={addedCount} style={styles.fields}>
          <TextField
            label="Sold for"
            placeholder="$"
            inputMode="decimal"
            defaultValue={values.price}
            error={errors.price}
            onChangeText={form.handleChange('price')}
            style={styles.halfField}
          />
          <DateField
            label="Date"
            value={values.soldAt}
            today={today}
            error={errors.soldAt}
            onChange={date => form.setFieldValue('soldAt', date)}
            style={styles.halfField}
          />
          <SelectField
            label="Where"
            value={values.source}
            onPress={() => setOpenField('source')}
            style={styles.halfField}
          />
          <SelectField
            label="Condition"
            value={
              values.conditionGrade
                ? formatGrade(values.conditionGrade)
                : NO_GRADE_LABEL
            }
            onPress={() => setOpenField('grade')}
            style={styles.halfField}
          />
          <TextField
            label="Link"
            placeholder="Optional"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            defaultValue={values.url}
            error={errors.url}
            onChangeText={form.handleChange('url')}
            style={styles.fullField}
          />
        </View>
      </Sheet>
      {openField === 'source' && (
        <OptionSheet
          title="Where did it sell?"
          options={SALE_SOURCES.map(value => ({ value, title: value }))}
          selectedValue={values.source}
          onSelect={form.handleChange('source')}
          onClose={() => setOpenField(null)}
        />
      )}
      {openField === 'grade' && (
        <OptionSheet
          title="What condition was it in?"
          options={[{ value: null, title: NO_GRADE_LABEL }, ...GRADE_OPTIONS]}
          selectedValue={values.conditionGrade}
          onSelect={grade => form.setFieldValue('conditionGrade', grade)}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  halfField: { flexGrow: 1, flexBasis: 150 },
  fullField: { flexBasis: '100%' },
});
