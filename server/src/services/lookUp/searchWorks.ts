import {
  WORK_PAGE_SIZE,
  type WorkList,
  type WorkQuery,
} from '@foldline/contract';
import type { Caller } from '../accounts/caller';
import type { ServiceContext } from '../context';
import { summarizeWorks } from './summarizeWorks';

/** One page of the public works that match `query`, best first. */
export async function searchWorks(
  context: ServiceContext,
  caller: Caller,
  { query, offset }: WorkQuery,
): Promise<WorkList> {
  const workIds = (await context.searchIndex.getCurrent()).findWorkIds(query);
  const nextOffset = offset + WORK_PAGE_SIZE;
  const pageIds = workIds.slice(offset, nextOffset);
  const worksById = await summarizeWorks(caller, pageIds, context.clock.now());
  return {
    works: pageIds.flatMap(id => worksById.get(id)?.summary ?? []),
    nextOffset: nextOffset < workIds.length ? nextOffset : null,
  };
}
