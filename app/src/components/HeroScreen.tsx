import type { ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { layout } from '../styles/layout';
import { BottomBar } from './BottomBar';
import { HeroHeader } from './HeroHeader';
import { KeyboardSafeView } from './KeyboardSafeView';
import { PinnedBar, useScrollState } from './PinnedBar';
import type { RowList } from './RowList';

interface HeroScreenProps<Item> {
  topBar?: ReactNode;
  header: ReactNode;
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Follows `children`. */
  list?: RowList<Item>;
  children: ReactNode;
}

/** A scrolling screen that starts with the gradient header. */
export function HeroScreen<Item>({
  topBar,
  header,
  footer,
  refreshControl,
  list,
  children,
}: HeroScreenProps<Item>) {
  const { isScrolled, scrollProps } = useScrollState();
  const scrollViewProps = {
    ...scrollProps,
    refreshControl,
    // A tap closes the keyboard first: on Android, a screen that mounts under
    // an open keyboard gets no padding for it.
    keyboardShouldPersistTaps: 'never',
  } as const;
  const content = (
    <>
      <HeroHeader hasTopBar={topBar !== undefined}>{header}</HeroHeader>
      <View style={[layout.content, list && styles.aboveList]}>{children}</View>
    </>
  );
  return (
    <KeyboardSafeView style={layout.screen}>
      <PinnedBar isScrolled={isScrolled}>{topBar}</PinnedBar>
      {list ? (
        <FlatList
          {...scrollViewProps}
          {...list}
          ListHeaderComponent={content}
        />
      ) : (
        <ScrollView {...scrollViewProps}>{content}</ScrollView>
      )}
      {footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({ aboveList: { paddingBottom: 0 } });
