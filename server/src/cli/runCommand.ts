import type { Command } from 'commander';
import type { Sequelize } from 'sequelize';
import { readSettings } from '../config/settings';
import { connectDatabase } from '../db/connection';
import { assertMigrated } from '../db/migrate';

/** Prints `error` as one line and sets the exit code to 1. */
export function reportFailure(error: unknown): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`error: ${message.replace(/\s*\n\s*/g, ' ')}`);
  process.exitCode = 1;
}

/** Runs the action of `command` while connected to DATABASE_URL. */
export async function runCommand(
  command: Command,
  { allowPendingMigrations = false } = {},
): Promise<void> {
  let database: Sequelize | undefined;
  command.hook('preAction', async () => {
    const { DATABASE_URL } = readSettings(['DATABASE_URL']);
    database = await connectDatabase(DATABASE_URL);
    if (!allowPendingMigrations) await assertMigrated();
  });
  try {
    await command.parseAsync();
  } catch (error) {
    reportFailure(error);
  } finally {
    await database?.close();
  }
}
