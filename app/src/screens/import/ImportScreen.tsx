import {
  formatCount,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@foldline/contract';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { FormScreen } from '../../components/FormScreen';
import { Panel } from '../../components/Panel';
import { StateMessage } from '../../components/StateMessage';
import { TopBar } from '../../components/TopBar';
import { useUploadSpreadsheet } from '../../hooks/usePosterImports';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../styles/tokens';
import { EarlierImports } from './EarlierImports';
import { ImportForm } from './ImportForm';

const LIMITS = `Up to ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}, ${MAX_IMPORT_COLUMN_COUNT} columns and ${MAX_IMPORT_MEGABYTES} MB.`;

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const upload = useUploadSpreadsheet();
  if (upload.data) {
    return (
      <ImportForm
        upload={upload.data}
        initialCollectionId={route.params?.collectionId}
        onRestart={upload.reset}
      />
    );
  }
  return (
    <FormScreen
      topBar={<TopBar exit="close" title="Import a spreadsheet" />}
      footer={
        <>
          <ActionError error={upload.error} />
          <Button
            icon="folder-open"
            label="Choose a file"
            isBusy={upload.isPending}
            onPress={upload.mutate}
          />
          <AppText variant="caption" color="secondary" align="center">
            {LIMITS}
          </AppText>
        </>
      }>
      <StateMessage
        icon="table"
        iconBackground="mint"
        title="Bring your list in"
        message="Choose an Excel (.xlsx) or CSV file with one poster on each row."
      />
      <EarlierImports />
      <Panel style={{ gap: space.lg }}>
        <FeatureRow
          icon="table-columns"
          background="lavender"
          title="Any columns"
          description="You check them before anything is added."
        />
        <FeatureRow
          icon="note-sticky"
          background="sky"
          title="Nothing is lost"
          description="What has no field of its own goes to the notes."
        />
        <FeatureRow
          icon="rotate-left"
          background="lime"
          title="Free on every plan"
          description="It uses no scans, and you can undo it."
        />
      </Panel>
    </FormScreen>
  );
}
