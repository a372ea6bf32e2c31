import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { useOpenScanner } from '../../navigation/useOpenScanner';
import { sizes, space } from '../../styles/tokens';

/** The ways to add posters other than one scan. */
export function AddActions({ collectionId }: { collectionId?: string }) {
  const navigation = useNavigation();
  const openScanner = useOpenScanner(collectionId, { isBatch: true });
  const actions = [
    {
      icon: 'images',
      background: 'lavender',
      label: 'Scan many',
      onPress: openScanner,
    },
    {
      icon: 'pen',
      background: 'sky',
      label: 'Add by hand',
      onPress: () => navigation.navigate('AddPoster', { collectionId }),
    },
    {
      icon: 'table',
      background: 'mint',
      label: 'Import',
      onPress: () => navigation.navigate('Import', { collectionId }),
    },
  ] as const;
  return (
    <View style={styles.row}>
      {actions.map(({ icon, background, label, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={styles.action}>
          <IconCircle
            icon={icon}
            background={background}
            size={sizes.touchTarget}
          />
          <AppText variant="badge" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  action: { flex: 1, alignItems: 'center', gap: space.xs },
});
