import type { Grade, OwnSaleInput, SalePageQuery } from '@foldline/contract';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { ignoreNotFound } from '../services/errors';
import { MARKET_QUERY_KEY, SCANS_QUERY_KEY } from '../services/queryClient';
import type { UserServices } from '../services/session/userServices';
import { useUserServices } from './contexts';
import { useRecordId } from './useRecordId';
import { usePagedResource } from './useResource';

/** A record that a sale can be added to. */
export type OwnRecord = { scanId: string } | { posterId: string };

/** What a valuation is of. */
export type ValuedRecord =
  OwnRecord | { workId: string; printingId?: string; conditionGrade?: Grade };

export function getRecordRequest(record: ValuedRecord) {
  if ('scanId' in record) return { path: `/scans/${record.scanId}` };
  if ('posterId' in record) return { path: `/posters/${record.posterId}` };
  const { workId, ...params } = record;
  return { path: `/catalog/works/${workId}`, params };
}

/** The sales of the record's work, newest first, a page at a time. */
export function useRelatedSales(
  record: ValuedRecord,
  filter: SalePageQuery['filter'],
) {
  const { api } = useUserServices();
  const { path, params } = getRecordRequest(record);
  const query = useInfiniteQuery({
    queryKey: [...MARKET_QUERY_KEY, 'sales', record, filter],
    queryFn: ({ pageParam: offset }) =>
      api.getSalePage(path, { ...params, filter, offset }),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: ({ pages }) => pages.flatMap(page => page.sales),
    // The reasons depend on the record's printing, which the key does not hold.
    gcTime: 0,
  });
  return usePagedResource(query);
}

/** An own sale revalues every scan and poster of its work. */
async function refetchValues({ queryClient, serverData }: UserServices) {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: SCANS_QUERY_KEY }),
    queryClient.invalidateQueries({ queryKey: MARKET_QUERY_KEY }),
    serverData.refetchAll(),
  ]);
}

export type OwnSaleFields = Omit<OwnSaleInput, 'id' | 'scanId' | 'posterId'>;

export function useAddSale(record: OwnRecord) {
  const user = useUserServices();
  const { getId, releaseId } = useRecordId();
  return useMutation({
    // The sale takes the record's printing, so pending changes go first.
    scope: 'scanId' in record ? { id: record.scanId } : undefined,
    async mutationFn(fields: OwnSaleFields) {
      const sale = { ...fields, ...record };
      if ('posterId' in record) await user.editQueue.flushEdits();
      const addedSale = await user.api.addSale({ ...sale, id: getId(sale) });
      releaseId();
      return addedSale;
    },
    onSuccess: () => refetchValues(user),
    // If only the response was lost, the sale shows before the user tries again.
    onError: () => void refetchValues(user),
  });
}

/** Takes the id of an own sale. */
export function useRemoveSale() {
  const user = useUserServices();
  return useMutation({
    mutationFn: (id: string) => user.api.removeSale(id).catch(ignoreNotFound),
    onSuccess: () => refetchValues(user),
  });
}
