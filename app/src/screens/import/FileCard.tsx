import { formatCount, type ImportPreview } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../styles/layout';
import { sizes, space } from '../../styles/tokens';
import { joinDetails } from '../../utils/labels';

interface FileCardProps {
  file: Pick<ImportPreview, 'fileName' | 'refusedCount' | 'refusals'>;
  posterCount: number;
}

function RefusalSheet({
  file: { refusals, refusedCount },
  onClose,
}: Pick<FileCardProps, 'file'> & { onClose: () => void }) {
  const unlistedCount = refusedCount - refusals.length;
  return (
    <Sheet
      title="Rows that need a look"
      description="These are left out. Correct them in your file and import it again: you can skip the rows that you already have."
      onClose={onClose}
      list={{
        data: refusals,
        keyExtractor: ({ line }) => String(line),
        renderItem: ({ item }) => (
          <View accessible style={styles.refusal}>
            <AppText variant="label">Line {item.line}</AppText>
            <AppText variant="detail" color="secondary">
              {item.reason}
            </AppText>
          </View>
        ),
        ListFooterComponent:
          unlistedCount > 0 ? (
            <AppText variant="label" style={styles.refusal}>
              And {formatCount(unlistedCount, 'more row')}
            </AppText>
          ) : null,
      }}
    />
  );
}

/** The file's name and counts. Opens the list of refused rows, if there are any. */
export function FileCard({ file, posterCount }: FileCardProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasRefusals = file.refusedCount > 0;
  const summary = (
    <View style={layout.row}>
      <IconCircle icon="table" background="mint" size={sizes.touchTarget} />
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={2}>
          {file.fileName}
        </AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails(
            formatCount(posterCount, 'poster'),
            hasRefusals &&
              `${formatCount(file.refusedCount, 'row needs', 'rows need')} a look`,
          )}
        </AppText>
      </View>
      {hasRefusals && <Icon name="chevron-right" size={12} color="secondary" />}
    </View>
  );
  return (
    <Panel>
      {hasRefusals ? (
        <Touchable onPress={() => setIsSheetOpen(true)}>{summary}</Touchable>
      ) : (
        summary
      )}
      {isSheetOpen && (
        <RefusalSheet file={file} onClose={() => setIsSheetOpen(false)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ refusal: { paddingTop: space.md } });
