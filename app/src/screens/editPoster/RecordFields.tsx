import { countCharacters, MAX_LENGTH } from '@foldline/contract';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DateField } from '../../components/DateField';
import { SectionTitle } from '../../components/SectionTitle';
import { TagsField } from '../../components/TagsField';
import { TextField } from '../../components/TextField';
import { layout } from '../../styles/layout';
import type { PosterForm } from './usePosterForm';

const PRICE_PROPS = {
  placeholder: 'US dollars',
  inputMode: 'decimal',
  style: layout.halfField,
} as const;

export function PurchaseFields({ form }: { form: PosterForm }) {
  return (
    <>
      <SectionTitle title="Purchase" />
      <View style={layout.fieldPair}>
        <TextField {...PRICE_PROPS} {...form.bindText('purchasePrice')} />
        <DateField
          style={layout.halfField}
          {...form.bindDate('purchaseDate')}
        />
      </View>
      <TextField
        placeholder="Shop, fair or auction"
        {...form.bindText('seller')}
      />
    </>
  );
}

export function OwnValueFields({ form }: { form: PosterForm }) {
  return (
    <>
      <View>
        <SectionTitle title="Your value" />
        <AppText variant="detail" color="secondary">
          For your insurance report. It never changes the market total.
        </AppText>
      </View>
      <View style={layout.fieldPair}>
        <TextField {...PRICE_PROPS} {...form.bindText('ownValue')} />
        <DateField
          style={layout.halfField}
          {...form.bindDate('ownValueDate')}
        />
      </View>
      <TextField
        placeholder="An appraiser, a dealer or you"
        {...form.bindText('ownValueSource')}
      />
    </>
  );
}

export function NotesFields({ form }: { form: PosterForm }) {
  const { values } = form;
  return (
    <>
      <TagsField
        tags={values.tags}
        draft={values.tagDraft}
        error={form.errors.tags?.toString()}
        onChange={(tags, tagDraft) =>
          form.setValues({ ...values, tags, tagDraft })
        }
      />
      <TextField
        note={`${countCharacters(values.notes)} of ${MAX_LENGTH.notes}`}
        multiline
        {...form.bindText('notes')}
      />
    </>
  );
}
