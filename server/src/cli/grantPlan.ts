import { toUtcDate } from '@foldline/contract';
import { Command } from 'commander';
import { User } from '../db/models/User';
import { grantPremium } from '../services/accounts/entitlements';
import { findOrCreateUser } from '../services/accounts/users';
import { parseDateArgument, parseEmailArgument } from './parseArgument';
import { runCommand } from './runCommand';

const command = new Command('plan:grant')
  .description('Give an account Premium. A past date ends an earlier grant.')
  .argument('<email>', "the account's e-mail address", parseEmailArgument)
  .requiredOption(
    '--until <date>',
    'the last day of Premium, in UTC',
    parseDateArgument,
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
