import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { upgradeIdentities } from '../../server/src/services/identity/upgradeIdentities';
import { createDiskMediaStore } from '../../server/src/services/images/mediaStore';
import { createTestDatabase } from '../server/database';

/**
 * The queue uses the database's clock, which a test cannot set. This keeps the
 * waiting job from expiring, and makes the periodic jobs due.
 */
const RENEW_QUEUED_JOBS = `
  UPDATE pgboss.job SET start_after = now(), keep_until = now() + interval '1 day'
  WHERE state = 'created';
  DELETE FROM pgboss.job WHERE state = 'completed'`;

async function restoreDump(databaseUrl: string, file: string): Promise<void> {
  // A connection of its own, because a dump clears the session's search_path.
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readFile(file, 'utf8'));
    await client.query(RENEW_QUEUED_JOBS);
  } finally {
    await client.end();
  }
}

/** Copies the data that release `version` wrote, and migrates the copy. */
export async function restoreRelease(version: string, now: Date) {
  const fixtureDirectory = path.join(__dirname, version);
  const database = await createTestDatabase('upgrade', url =>
    restoreDump(url, path.join(fixtureDirectory, 'database.sql')),
  );
  await upgradeIdentities(now);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'foldline-media-'));
  await cp(path.join(fixtureDirectory, 'media'), mediaDirectory, {
    recursive: true,
  });
  return {
    databaseUrl: database.url,
    mediaStore: await createDiskMediaStore(mediaDirectory),
    async remove(): Promise<void> {
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
