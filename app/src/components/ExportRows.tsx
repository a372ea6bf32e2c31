import { useShareExport } from '../hooks/useExports';
import { DividedList } from './Divider';
import { MenuRow } from './MenuRow';
import { showErrorToast } from './Toast';

const SPREADSHEETS = [
  { format: 'xlsx', icon: 'file-excel', label: 'Excel workbook' },
  { format: 'csv', icon: 'table', label: 'Spreadsheet' },
] as const;

/** Menu rows that share one collection's records, or all without an id. */
export function ExportRows({
  collectionId,
  onOpenReport,
}: {
  collectionId?: string;
  onOpenReport: () => void;
}) {
  const shareExport = useShareExport();
  return (
    <DividedList>
      <MenuRow
        icon="file-shield"
        label="Insurance report"
        value="PDF"
        onPress={onOpenReport}
      />
      {SPREADSHEETS.map(({ format, icon, label }) => (
        <MenuRow
          key={format}
          icon={icon}
          label={label}
          value={format.toUpperCase()}
          isBusy={
            shareExport.isPending && shareExport.variables.format === format
          }
          // A second export would delete the first one's file.
          disabled={shareExport.isPending}
          onPress={() =>
            shareExport
              .mutateAsync({ format, collectionId })
              .catch(showErrorToast)
          }
        />
      ))}
    </DividedList>
  );
}
