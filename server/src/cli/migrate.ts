import { Command } from 'commander';
import { migrateDatabase } from '../db/migrate';
import { runCommand } from './runCommand';

const command = new Command('db:migrate')
  .description('Apply pending migrations to the database at DATABASE_URL')
  .action(async () => {
    for (const name of await migrateDatabase()) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  });

void runCommand(command, { allowPendingMigrations: true });
