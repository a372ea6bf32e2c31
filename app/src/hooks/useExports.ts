import type { AccountChanges } from '@foldline/contract';
import { useMutation } from '@tanstack/react-query';
import type { ExportRequest } from '../services/exports';
import { useUserServices } from './contexts';

/** Sends queued edits, downloads a spreadsheet, and opens the share sheet. */
export function useShareExport() {
  const { shareExport } = useUserServices();
  return useMutation({ mutationFn: shareExport });
}

type ReportRequest = Omit<ExportRequest, 'format'> & { owner: AccountChanges };

/** Stores the owner's name and address, then shares the report. */
export function useShareReport() {
  const { api, serverData, shareExport } = useUserServices();
  return useMutation({
    async mutationFn({ owner, ...options }: ReportRequest) {
      const account = await api.updateAccount(owner);
      await serverData.account.updateData(() => account);
      await shareExport({ format: 'pdf', ...options });
    },
  });
}
