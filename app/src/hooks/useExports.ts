import { useMutation } from '@tanstack/react-query';
import { useUserServices } from './contexts';

/** Sends queued edits, downloads the PDF or CSV, and opens the share sheet. */
export function useShareExport() {
  const { shareExport } = useUserServices();
  return useMutation({ mutationFn: shareExport });
}
