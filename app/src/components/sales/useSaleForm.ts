import {
  createOwnSaleFieldsSchema,
  getFieldErrors,
  parseMoney,
  type Grade,
  type IsoDate,
} from '@foldline/contract';
import { useFormik } from 'formik';
import type { OwnSaleFields } from '../../hooks/useSales';
import { getPriceError } from '../../utils/formInput';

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
    const price = parseMoney(values.price);
    const soldPriceCents = price.status === 'valid' ? price.cents : null;
    return createOwnSaleFieldsSchema(today).safeParse({
      ...values,
      soldPriceCents,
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
      const price = parseMoney(values.price);
      const priceError =
        price.status === 'blank' ? 'Enter the price' : getPriceError(price);
      return { ...errors, price: priceError ?? errors.soldPriceCents };
    },
    onSubmit(values) {
      const { data } = parseValues(values);
      if (data) onSubmit(data);
    },
  });
}
