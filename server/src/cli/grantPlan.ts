import { emailSchema, isoDateSchema, toUtcDate } from '@foldline/contract';
import { Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { User } from '../db/models/User';
import { grantPremium } from '../services/accounts/entitlements';
import { findOrCreateUser } from '../services/accounts/users';
import { runCommand } from './runCommand';

function createParser(schema: z.ZodType<string>, message: string) {
  return (value: string): string => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(message);
    return result.data;
  };
}

const command = new Command('plan:grant')
  .description('Give an account Premium. A past date ends an earlier grant.')
  .argument(
    '<email>',
    "the account's e-mail address",
    createParser(emailSchema, 'Expected an e-mail address.'),
  )
  .requiredOption(
    '--until <date>',
    'the last day of Premium, in UTC',
    createParser(isoDateSchema, 'Expected a date as YYYY-MM-DD.'),
  )
  .action(async (email: string, { until }: { until: string }) => {
    const now = new Date();
    const isNewAccount = !(await User.findOne({ where: { email } }));
    const user = await findOrCreateUser(email, now);
    await grantPremium(user.id, until);
    if (isNewAccount) {
      console.log(`${email} had no account, so one was created.`);
    }
    console.log(
      until < toUtcDate(now)
        ? `The grant for ${email} ended on ${until}.`
        : `${email} has Premium through ${until} (UTC).`,
    );
  });

void runCommand(command);
