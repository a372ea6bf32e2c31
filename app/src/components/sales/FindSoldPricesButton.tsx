import {
  getSoldPriceSearches,
  type SoldPriceSubject,
} from '@foldline/contract';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { DividedList } from '../Divider';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { showErrorToast } from '../Toast';
import { Touchable } from '../Touchable';

/** Opens a public search in the phone's browser. Foldline fetches nothing. */
export function FindSoldPricesButton({
  poster,
  style,
}: { poster: SoldPriceSubject } & Pick<ButtonProps, 'style'>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="arrow-up-right-from-square"
        label="Find sold prices"
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <Sheet
          title="Find sold prices"
          description="Look for the same printing and size, sold in the US in the past year. Many cheap listings are reprints."
          onClose={closeSheet}>
          <DividedList>
            {getSoldPriceSearches(poster).map(({ site, description, url }) => (
              <Touchable
                key={site}
                role="link"
                accessibilityHint="Opens a search in your browser"
                onPress={() =>
                  Linking.openURL(url).then(closeSheet, showErrorToast)
                }
                style={[layout.row, styles.row]}>
                <View style={layout.fill}>
                  <AppText variant="strong">{site}</AppText>
                  <AppText variant="caption" color="secondary">
                    {description}
                  </AppText>
                </View>
                <Icon
                  name="arrow-up-right-from-square"
                  size={14}
                  color="secondary"
                />
              </Touchable>
            ))}
          </DividedList>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md } });
