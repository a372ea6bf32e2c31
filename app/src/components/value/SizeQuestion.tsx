import {
  getFieldErrors,
  sheetSizeSchema,
  type SheetSize,
} from '@foldline/contract';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, sizes, space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { SegmentedControl } from '../SegmentedControl';
import { Skeleton } from '../Skeleton';
import { TextField } from '../TextField';

const UNITS = [
  { value: 'in', label: 'Inches' },
  { value: 'cm', label: 'Centimeters' },
] as const;
const EDGES = [
  { name: 'width', label: 'Width' },
  { name: 'height', label: 'Height' },
] as const;

export interface SizeAnswer {
  /** Null until a chip is chosen or both edges are valid. */
  size: SheetSize | null;
  isTyped: boolean;
}

function parseSize({ width, height, unit }: Record<keyof SheetSize, string>) {
  return sheetSizeSchema.safeParse({
    // The decimal keypad has a comma in some regions.
    width: width.replace(',', '.'),
    height: height.replace(',', '.'),
    unit,
  });
}

function SizeFields({
  onChange,
}: {
  onChange: (size: SheetSize | null) => void;
}) {
  const [values, setValues] = useState({ width: '', height: '', unit: 'in' });
  const { error } = parseSize(values);
  const errors = error ? getFieldErrors(error) : {};

  function changeValues(changes: Partial<typeof values>) {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    onChange(parseSize(nextValues).data ?? null);
  }

  return (
    <View style={styles.fields}>
      <View style={styles.edges}>
        {EDGES.map(({ name, label }) => (
          <TextField
            key={name}
            label={label}
            inputMode="decimal"
            maxLength={7}
            value={values[name]}
            error={values[name] === '' ? undefined : errors[name]}
            onChangeText={text => changeValues({ [name]: text })}
            style={layout.fill}
          />
        ))}
      </View>
      <SegmentedControl
        label="Unit"
        segments={UNITS}
        value={values.unit}
        onChange={unit => changeValues({ unit })}
      />
      <AppText variant="caption" color="secondary">
        We keep this as your copy’s measured size.
      </AppText>
    </View>
  );
}

interface SizeQuestionProps {
  options: SheetSize[];
  isLoading: boolean;
  answer: SizeAnswer;
  note?: string | null;
  onAnswer: (answer: SizeAnswer) => void;
}

export function SizeQuestion({
  options,
  isLoading,
  answer,
  note,
  onAnswer,
}: SizeQuestionProps) {
  return (
    <View>
      <AppText role="heading" variant="label">
        1. How big is it?
      </AppText>
      <View style={[layout.wrapRow, styles.chips]}>
        {isLoading && (
          <Skeleton width="65%" height={31} borderRadius={radius.pill} />
        )}
        {options.map(option => {
          const label = `${option.width}×${option.height}`;
          const isSelected = !answer.isTyped && isEqual(option, answer.size);
          return (
            <Pill
              key={label}
              label={label}
              aria-label={`${label} inches`}
              isSelected={isSelected}
              onPress={() =>
                onAnswer({ size: isSelected ? null : option, isTyped: false })
              }
            />
          );
        })}
        <Pill
          label="Other"
          aria-label="Other size"
          isSelected={answer.isTyped}
          onPress={() => onAnswer({ size: null, isTyped: !answer.isTyped })}
        />
      </View>
      {answer.isTyped && (
        <SizeFields onChange={size => onAnswer({ size, isTyped: true })} />
      )}
      {note ? (
        <AppText variant="detail" color="caution">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than the chips, and space the rows.
  chips: { rowGap: 0, minHeight: sizes.touchTarget },
  fields: { gap: space.sm, paddingVertical: space.xs },
  edges: { flexDirection: 'row', gap: space.md },
});
