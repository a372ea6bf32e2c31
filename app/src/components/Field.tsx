import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  colors,
  fonts,
  radius,
  sizes,
  space,
  typography,
} from '../styles/tokens';
import { AppText } from './AppText';

export interface FieldProps extends Pick<ViewProps, 'style'> {
  label: string;
  /** Quiet text after the label, such as "Optional" or "2 of 20". */
  note?: string;
  error?: string;
}

/** A label above a control and its error below. */
export function Field({
  label,
  note,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">
        {label}
        {note !== undefined && (
          <AppText variant="caption" color="secondary">{`  ${note}`}</AppText>
        )}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" variant="detail" color="down">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The box shared by every control inside a `Field`. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.button,
    backgroundColor: colors.white,
  },
  // No line height: it pushes single-line text off center on iOS.
  input: {
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.ink,
  },
  invalid: { borderColor: colors.down },
});
