import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../styles/tokens';

// The library takes the footer as a component type. Passing its content through
// context keeps that type stable, so that the footer is not remounted.
export const FooterContext = createContext<ReactNode>(null);

export function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

export function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

export function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

export function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    marginBottom: space.xs,
    borderRadius: 2,
    backgroundColor: colors.fieldBorder,
  },
});
