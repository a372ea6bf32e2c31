import { Command } from 'commander';
import { migrateDatabase } from '../db/migrate';
import { upgradeIdentities } from '../services/identity/upgradeIdentities';
import { runCommand } from './runCommand';

const command = new Command('db:migrate')
  .description('Apply pending migrations to the database at DATABASE_URL')
  .action(async () => {
    for (const name of await migrateDatabase()) console.log(`Applied ${name}`);
    if (await upgradeIdentities(new Date())) {
      console.log('Read the stored catalog, sales and posters again.');
    }
    console.log('The database is up to date.');
  });

void runCommand(command, { allowPendingMigrations: true });
