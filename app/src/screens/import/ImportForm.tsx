import {
  formatCount,
  type ImportOptions,
  type ImportPreview,
} from '@foldline/contract';
import { useState } from 'react';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { CollectionPickerSheet } from '../../components/collection/CollectionPickerSheet';
import { FormExitGuard } from '../../components/FormExitGuard';
import { FormScreen } from '../../components/FormScreen';
import { LoadError } from '../../components/LoadError';
import { TextLink } from '../../components/TextLink';
import { TopBar } from '../../components/TopBar';
import { useApplyImport, useImportPreview } from '../../hooks/usePosterImports';
import { useRecordsSelector } from '../../hooks/useRecords';
import { ImportResult } from './ImportResult';
import { PreviewContent } from './PreviewContent';

interface ImportFormProps {
  upload: ImportPreview;
  initialCollectionId?: string;
  onRestart: () => void;
}

export function ImportForm({
  upload,
  initialCollectionId,
  onRestart,
}: ImportFormProps) {
  const [options, setOptions] = useState<ImportOptions>({});
  const [skipDuplicates, setSkipDuplicates] = useState(true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const preview = useImportPreview(upload, options);
  const applyImport = useApplyImport(upload.id);
  const unsortedId = useRecordsSelector(records => records.unsorted.id).data;
  if (applyImport.data) {
    return (
      <ImportResult appliedImport={applyImport.data} onUndone={onRestart} />
    );
  }

  const { rowCount, refusedCount, duplicateCount, sortedCount, columns } =
    preview.data ?? upload;
  const readableCount = rowCount - refusedCount;
  const posterCount = readableCount - (skipDuplicates ? duplicateCount : 0);
  const hasTitle = columns.some(({ field }) => field === 'title');

  const importPosters = (collectionId: string) =>
    applyImport.mutate({ ...options, skipDuplicates, collectionId });

  function startImport() {
    if (unsortedId && sortedCount === readableCount) importPosters(unsortedId);
    else setIsPickerOpen(true);
  }

  const footer = (
    <>
      {!isPickerOpen && <ActionError error={applyImport.error} />}
      <Button
        label={
          posterCount > 0
            ? `Import ${formatCount(posterCount, 'poster')}`
            : 'Nothing to import'
        }
        disabled={posterCount === 0 || !preview.data}
        isBusy={preview.isOutdated || applyImport.isPending}
        onPress={startImport}
      />
      <AppText
        variant="caption"
        color={hasTitle ? 'secondary' : 'down'}
        align="center">
        {hasTitle
          ? 'This uses no scans, and you can undo it.'
          : 'Choose a column for the title.'}
      </AppText>
    </>
  );

  return (
    <FormScreen
      topBar={<TopBar exit="close" title="Import a spreadsheet" />}
      footer={footer}>
      <LoadError resource={preview} />
      {preview.data && (
        <PreviewContent
          preview={preview.data}
          options={options}
          onChange={setOptions}>
          {duplicateCount > 0 && (
            <CheckboxRow
              label="Skip the rows that I already imported"
              isChecked={skipDuplicates}
              onChange={setSkipDuplicates}
            />
          )}
        </PreviewContent>
      )}
      <TextLink
        label="Choose another file"
        disabled={applyImport.isPending}
        onPress={onRestart}
      />
      {isPickerOpen && (
        <CollectionPickerSheet
          title={
            sortedCount > 0
              ? 'For rows that name no collection'
              : 'Import to a collection'
          }
          verb="Import"
          initialCollectionId={initialCollectionId}
          action={applyImport}
          onConfirm={({ id }) => importPosters(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <FormExitGuard
        isDirty={options.columns !== undefined && !applyImport.isPending}
        isSaved={false}
      />
    </FormScreen>
  );
}
