import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../styles/layout';
import { colors, radius, space } from '../styles/tokens';
import { AppText } from './AppText';
import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

// The library takes the footer as a component type. Passing its content through
// context keeps that type stable, so that the footer is not remounted.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

interface SheetProps {
  title: string;
  description?: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Drawn through a portal, so a text input must keep its state inside. */
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  description,
  onClose,
  footer,
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const closeSheet = () => sheetRef.current?.close();
  const footerBar = footer && (
    <BottomBar
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
      {footer}
    </BottomBar>
  );
  const paddingBottom = space.lg + (footer ? footerHeight : insets.bottom);

  return (
    <Overlay label={title} onDismiss={closeSheet}>
      <FooterContext value={footerBar}>
        <BottomSheet
          ref={sheetRef}
          // An accessible container would hide its children from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + space.xl}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={Footer}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom }]}>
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
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContext>
    </Overlay>
  );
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
  content: { gap: space.md, paddingHorizontal: space.page },
});
