import { formatCount, type AppliedImport } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ListPanel } from '../../components/Panel';
import { Pill } from '../../components/Pill';
import { SectionTitle } from '../../components/SectionTitle';
import { usePosterImports } from '../../hooks/usePosterImports';
import { layout } from '../../styles/layout';
import { space } from '../../styles/tokens';
import { formatLocalDate, joinDetails } from '../../utils/labels';
import { UndoImportDialog } from './UndoImportDialog';

export function EarlierImports() {
  const { data: imports = [], error, refetch } = usePosterImports();
  const [selectedImport, setSelectedImport] = useState<AppliedImport>();
  const closeDialog = () => setSelectedImport(undefined);
  return (
    <>
      {error && (
        <Banner
          icon="clock-rotate-left"
          title="Earlier imports did not load"
          message={error.message}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {imports.length > 0 && (
        <>
          <SectionTitle title="Earlier imports" />
          <ListPanel>
            {imports.map(item => (
              <View key={item.id} style={[layout.row, styles.row]}>
                <View style={layout.fill}>
                  <AppText variant="label" numberOfLines={2}>
                    {item.fileName}
                  </AppText>
                  <AppText variant="caption" color="secondary">
                    {joinDetails(
                      formatLocalDate(item.appliedAt),
                      formatCount(item.addedCount, 'poster'),
                      item.changedCount > 0 &&
                        `${item.changedCount} changed since`,
                    )}
                  </AppText>
                </View>
                <Pill
                  label="Undo"
                  aria-label={`Undo ${item.fileName}`}
                  onPress={() => setSelectedImport(item)}
                />
              </View>
            ))}
          </ListPanel>
        </>
      )}
      {selectedImport && (
        <UndoImportDialog
          appliedImport={selectedImport}
          onUndone={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
