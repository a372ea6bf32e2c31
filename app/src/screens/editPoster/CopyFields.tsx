import { BACKING_LABELS, BACKINGS } from '@foldline/contract';
import { StyleSheet, View } from 'react-native';
import { CheckboxRow } from '../../components/CheckboxRow';
import { OptionField } from '../../components/OptionField';
import { TextField } from '../../components/TextField';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import type { PosterForm } from './usePosterForm';

const BACKING_OPTIONS = [
  { value: null, title: 'None' },
  ...BACKINGS.map(value => ({ value, title: BACKING_LABELS[value] })),
];

/** Each checkbox reveals the text field `detailName`. */
const CHECKBOXES = [
  {
    name: 'isRestored',
    label: 'Restored',
    detailName: 'restoration',
    placeholder: 'What was done',
  },
  {
    name: 'isFramed',
    label: 'Framed',
    detailName: 'frame',
    placeholder: 'Wood, UV glass',
  },
  {
    name: 'isSigned',
    label: 'Signed',
    detailName: 'signedBy',
    placeholder: 'Who signed it',
  },
] as const;

export function CopyFields({ form }: { form: PosterForm }) {
  const { values, bindText, setFieldValue } = form;
  return (
    <>
      <OptionField
        label="Backing"
        options={BACKING_OPTIONS}
        value={values.backing}
        onChange={backing => setFieldValue('backing', backing)}
      />
      <View>
        {CHECKBOXES.map(({ name, label, detailName, placeholder }) => (
          <View key={name}>
            <CheckboxRow
              label={label}
              isChecked={values[name]}
              onChange={isChecked => setFieldValue(name, isChecked)}
            />
            {values[name] && (
              <TextField
                note="Optional"
                placeholder={placeholder}
                style={styles.detail}
                {...bindText(detailName)}
              />
            )}
          </View>
        ))}
      </View>
      <View style={layout.fieldPair}>
        <TextField
          placeholder="Like 48/200"
          autoCorrect={false}
          style={layout.halfField}
          {...bindText('copyNumber')}
        />
        <TextField
          placeholder="Like 27 x 41 in"
          autoCorrect={false}
          style={layout.halfField}
          {...bindText('measuredSize')}
        />
      </View>
      <TextField placeholder="Room, drawer or tube" {...bindText('location')} />
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the checkbox's label.
  detail: { marginLeft: space.xl + space.md, marginBottom: space.sm },
});
