import {
  createPosterChangesSchema,
  formatCents,
  formatSignedCents,
  getFieldErrors,
  getRealizedGainCents,
  isSold,
  type IsoDate,
  type Poster,
} from '@foldline/contract';
import { useFormik } from 'formik';
import { View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { DetailRow } from '../../components/DetailRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { layout } from '../../styles/layout';
import { formatPriceInput, parsePriceInput } from '../../utils/formInput';
import { toLocalDate } from '../../utils/localDate';
import { getDirection } from '../../utils/priceDirection';
import { useChangeSale } from './useChangeSale';

interface SaleValues {
  price: string;
  soldDate: IsoDate;
}

function parseSaleValues({ price, soldDate }: SaleValues, today: IsoDate) {
  const { cents, error } = parsePriceInput(price);
  const sale = { soldPriceCents: cents, soldDate };
  const result = createPosterChangesSchema(today).safeParse(sale);
  const errors = result.error ? getFieldErrors(result.error) : {};
  if (cents === null) errors.soldPriceCents = error ?? 'Enter the price';
  return { sale, errors };
}

export function SaleSheet({
  poster,
  onClose,
}: {
  poster: Poster;
  onClose: () => void;
}) {
  const { changeSale, error, isPending } = useChangeSale(poster);
  const { purchasePriceCents } = poster;
  const today = toLocalDate(new Date());
  const form = useFormik<SaleValues>({
    initialValues: {
      price: formatPriceInput(poster.soldPriceCents),
      soldDate: poster.soldDate ?? today,
    },
    validate: values => parseSaleValues(values, today).errors,
    onSubmit: values =>
      changeSale(parseSaleValues(values, today).sale, onClose),
  });
  const parsed = parseSaleValues(form.values, today);
  const errors = form.submitCount > 0 ? parsed.errors : {};
  const gainCents = getRealizedGainCents({
    ...parsed.sale,
    purchasePriceCents,
  });

  return (
    <Sheet
      title={isSold(poster) ? 'Edit the sale' : 'Mark as sold'}
      description="A sold poster leaves your totals and trends. Its record stays under Sold."
      isDirty={form.dirty}
      onClose={onClose}
      footer={
        <>
          <ActionError error={error} />
          <Button
            label="Save the sale"
            isBusy={isPending}
            onPress={form.submitForm}
          />
        </>
      }>
      <View style={layout.fieldPair}>
        <TextField
          label="Sold for"
          placeholder="US dollars"
          inputMode="decimal"
          defaultValue={form.initialValues.price}
          error={errors.soldPriceCents}
          onChangeText={form.handleChange('price')}
          style={layout.halfField}
        />
        <DateField
          label="Sold on"
          value={form.values.soldDate}
          today={today}
          error={errors.soldDate}
          onChange={date => form.setFieldValue('soldDate', date)}
          style={layout.halfField}
        />
      </View>
      {purchasePriceCents !== null && (
        <DetailRow
          label={`You paid ${formatCents(purchasePriceCents)}`}
          value={gainCents === null ? '' : formatSignedCents(gainCents)}
          valueColor={getDirection(gainCents ?? 0).color}
        />
      )}
    </Sheet>
  );
}
