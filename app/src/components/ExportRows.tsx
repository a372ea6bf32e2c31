import { useShareExport } from '../hooks/useExports';
import { DividedList } from './Divider';
import { MenuRow } from './MenuRow';
import { showErrorToast } from './Toast';

const EXPORTS = [
  { format: 'pdf', icon: 'file-shield', label: 'Insurance report' },
  { format: 'csv', icon: 'table', label: 'Spreadsheet' },
] as const;

/** Menu rows that share one collection's records, or all without an id. */
export function ExportRows({ collectionId }: { collectionId?: string }) {
  const shareExport = useShareExport();
  return (
    <DividedList>
      {EXPORTS.map(({ format, icon, label }) => (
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
