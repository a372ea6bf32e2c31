// A worker process that takes one scan and never finishes it, to be killed.
import { connectDatabase } from '../../server/src/db/connection';
import { readSettings } from '../../server/src/config/settings';
import { startServerOn } from './testServer';

async function runWorker(): Promise<void> {
  const { DATABASE_URL } = readSettings(['DATABASE_URL']);
  await connectDatabase(DATABASE_URL);
  const server = await startServerOn(DATABASE_URL, { isApiEnabled: false });
  server.mediaStore.read = () => {
    console.log('scan started');
    return new Promise(() => {});
  };
  console.log('ready');
}

void runWorker();
