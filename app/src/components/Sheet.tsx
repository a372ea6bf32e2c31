import BottomSheet, {
  BottomSheetFlatList,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout';
import { space } from '../styles/tokens';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { DiscardChangesDialog } from './DiscardChangesDialog';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import type { RowList } from './RowList';
import {
  Backdrop,
  Background,
  Footer,
  FooterContext,
  Handle,
} from './SheetParts';

// Under reduced motion Reanimated skips the opening animation, and the sheet can
// stay closed (see the library's utilities/animate.ts). An animation that ends in
// its first frame has the same look.
const REDUCED_MOTION_PROPS = {
  overrideReduceMotion: ReduceMotion.Never,
  animationConfigs: { duration: 1, reduceMotion: ReduceMotion.Never },
};

export interface SheetProps<Item> {
  title: string;
  description?: string;
  onClose: () => void;
  /** With unsaved input, closing asks first. */
  isDirty?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Drawn through a portal, so a text input must keep its state inside. */
  children?: ReactNode;
  /** Follows `children`. */
  list?: RowList<Item>;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet<Item>({
  title,
  description,
  onClose,
  isDirty = false,
  footer,
  children,
  list,
}: SheetProps<Item>) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const closeSheet = () => sheetRef.current?.close();

  // A request that was in flight may have saved the input since.
  useEffect(() => {
    if (isConfirmingClose && !isDirty) onClose();
  }, [isConfirmingClose, isDirty, onClose]);

  function reopenSheet() {
    setIsConfirmingClose(false);
    sheetRef.current?.expand();
  }
  const footerBar = footer && (
    <BottomBar
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </BottomBar>
  );
  // A view, since not every platform measures the sheet again for new padding.
  const bottomSpacer = (
    <View
      style={{ height: space.lg + (footer ? footerHeight : insets.bottom) }}
    />
  );
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingHorizontal: space.page },
  } as const;
  const content = (
    <View style={styles.content}>
      <View>
        <View style={layout.row}>
          <AppText
            role="heading"
            variant="section"
            numberOfLines={2}
            style={layout.fill}>
            {title}
          </AppText>
          <IconButton icon="xmark" label="Close" onPress={closeSheet} />
        </View>
        {description !== undefined && (
          <AppText variant="detail" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );

  return (
    <>
      <Overlay label={title} onDismiss={closeSheet}>
        <FooterContext value={footerBar}>
          <BottomSheet
            ref={sheetRef}
            // An accessible container would hide its children from VoiceOver.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            {...(isMotionReduced && REDUCED_MOTION_PROPS)}
            enablePanDownToClose
            topInset={insets.top + space.xl}
            onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            footerComponent={Footer}>
            {list ? (
              <BottomSheetFlatList
                {...scrollProps}
                {...list}
                ListHeaderComponent={content}
                ListFooterComponent={
                  <>
                    {list.ListFooterComponent}
                    {bottomSpacer}
                  </>
                }
              />
            ) : (
              <BottomSheetScrollView {...scrollProps}>
                {content}
                {bottomSpacer}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </FooterContext>
      </Overlay>
      {isConfirmingClose && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={reopenSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
