import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { queryRows } from '../db/connection';
import { AppliedEdit } from '../db/models/AppliedEdit';
import { Session } from '../db/models/Session';
import { SignInCode } from '../db/models/SignInCode';
import { removeOldDeletedAccountTokens } from './auth/deletedAccountTokens';
import { getSessionCutoff } from './auth/sessions';
import { runImportTransaction } from './catalog/importTransaction';
import type { ServerDependencies } from './context';
import { measureUnsizedImages } from './images/measureImages';
import { removeUnusedIdentities } from './identity/printingReferences';
import { removeUnusedImages } from './images/removeImages';
import { removeUnusedImports } from './posterImports/importStore';
import { removeOldPosterChanges } from './sync/syncPosters';

/** A poster edit that is repeated later than this is reported as a conflict. */
const EDIT_RETENTION_DAYS = 180;

export async function removeExpiredData({
  clock,
  mediaStore,
}: Pick<ServerDependencies, 'clock' | 'mediaStore'>): Promise<void> {
  const now = clock.now();
  await SignInCode.destroy({ where: { expiresAt: { [Op.lte]: now } } });
  await Session.destroy({
    where: { lastUsedAt: { [Op.lte]: getSessionCutoff(now) } },
  });
  await AppliedEdit.destroy({
    where: { appliedAt: { [Op.lte]: subDays(now, EDIT_RETENTION_DAYS) } },
  });
  // rate-limiter-flexible sets expiry from the system time.
  await queryRows('DELETE FROM rate_limits WHERE expire <= $nowMs', {
    nowMs: Date.now(),
  });
  await removeOldDeletedAccountTokens(now);
  await removeOldPosterChanges();
  await removeUnusedImports(now);
  await removeUnusedImages(mediaStore, now);
  await measureUnsizedImages(mediaStore);
  await runImportTransaction(removeUnusedIdentities);
}
