import { formatCount } from '@foldline/contract';
import { useNavigation } from '@react-navigation/native';
import { MenuRow } from '../../components/MenuRow';
import { PanelRow } from '../../components/Panel';
import { useSoldPosters } from '../../hooks/usePosters';

/** Draws nothing until a poster is sold. */
export function SoldRow() {
  const navigation = useNavigation();
  const soldCount = useSoldPosters().data?.length ?? 0;
  if (soldCount === 0) return null;
  return (
    <PanelRow index={0} rowCount={1}>
      <MenuRow
        icon="tag"
        label="Sold"
        value={formatCount(soldCount, 'poster')}
        onPress={() => navigation.navigate('Sold')}
      />
    </PanelRow>
  );
}
