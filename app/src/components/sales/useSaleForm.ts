import {
  createOwnSaleFieldsSchema,
  getFieldErrors,
  type Grade,
  type IsoDate,
} from '@foldline/contract';
import { useFormik } from 'formik';
import type { OwnSaleFields } from '../../hooks/useSales';
import { parsePriceInput } from '../../utils/formInput';

export const SALE_SOURCES = [
  'eBay',
  'Auction',
  'Dealer',
  'Etsy',
  'Fair or market',
  'Private sale',
];

interface FormValues {
  price: string;
  soldAt: IsoDate;
  source: string;
  conditionGrade: Grade | null;
  url: string;
}

export function useSaleForm(
  today: IsoDate,
  onSubmit: (fields: OwnSaleFields) => void,
) {
  function parseValues(values: FormValues) {
    return createOwnSaleFieldsSchema(today).safeParse({
      ...values,
      soldPriceCents: parsePriceInput(values.price).cents,
    });
  }

  return useFormik<FormValues>({
    initialValues: {
      price: '',
      soldAt: today,
      source: 'eBay',
      conditionGrade: null,
      url: '',
    },
    validate(values) {
      const { error } = parseValues(values);
      if (!error) return undefined;
      const errors = getFieldErrors(error);
      const priceError =
        values.price.trim() === ''
          ? 'Enter the price'
          : parsePriceInput(values.price).error;
      return { ...errors, price: priceError ?? errors.soldPriceCents };
    },
    onSubmit(values) {
      const { data } = parseValues(values);
      if (data) onSubmit(data);
    },
  });
}
