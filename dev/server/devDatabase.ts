import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  createDatabase,
  getDatabaseUrl,
  runMaintenanceQuery,
} from '../../test/server/database';
import { DATA_DIRECTORY } from './paths';

const STATE_FILE = path.join(DATA_DIRECTORY, 'database.json');

interface DatabaseState {
  name: string;
  isSeeded: boolean;
}

// Each checkout has its own database, because the images are in its own files.
function readState(): DatabaseState {
  if (existsSync(STATE_FILE))
    return JSON.parse(readFileSync(STATE_FILE, 'utf8'));
  return {
    name: `foldline_dev_${randomBytes(3).toString('hex')}`,
    isSeeded: false,
  };
}

function writeState(state: DatabaseState) {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  writeFileSync(STATE_FILE, JSON.stringify(state));
}

/** Creates the database, replacing one whose seeding was interrupted. */
export async function prepareDatabase() {
  const { name, isSeeded } = readState();
  const rows = await runMaintenanceQuery(
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  const needsSeed = !isSeeded || rows.length === 0;
  if (needsSeed) {
    writeState({ name, isSeeded: false });
    await runMaintenanceQuery(`DROP DATABASE IF EXISTS "${name}"`);
    await createDatabase(name);
  }
  return {
    url: getDatabaseUrl(name),
    needsSeed,
    markSeeded: () => writeState({ name, isSeeded: true }),
  };
}
