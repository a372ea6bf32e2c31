import type { WorkSummary } from '@foldline/contract';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListPanel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import { useWorkSearch } from '../../hooks/useWorks';
import { space } from '../../styles/tokens';
import { describeWork } from '../../utils/labels';

const MAX_SUGGESTION_COUNT = 4;

export function TitleSuggestions({
  text,
  onSelect,
}: {
  text: string;
  onSelect: (work: WorkSummary) => void;
}) {
  const works = useWorkSearch(text).data?.slice(0, MAX_SUGGESTION_COUNT);
  if (text.trim() === '' || !works?.length) return null;
  return (
    <ListPanel>
      {works.map(work => (
        <Touchable
          key={work.id}
          onPress={() => onSelect(work)}
          style={styles.row}>
          <AppText variant="strong" numberOfLines={2}>
            {work.title}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {describeWork(work)}
          </AppText>
        </Touchable>
      ))}
    </ListPanel>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
