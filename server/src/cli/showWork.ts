import { ASSUMED_GRADE, gradeSchema, type Grade } from '@foldline/contract';
import { Command, Option } from 'commander';
import { loadWorkDetails } from '../services/catalog/workDetails';
import { parseCountArgument } from './parseArgument';
import { runCommand } from './runCommand';
import { formatWorkReport } from './workReport';

interface ShowFlags {
  printing: number;
  grade: Grade;
  limit: number;
}

const command = new Command('catalog:show')
  .description('Show a work with its printings, their values and its sales')
  .argument('<work...>', 'a title, "Title (year)" or an id')
  .option(
    '--printing <number>',
    'judge the sales as comps for this printing',
    parseCountArgument,
    1,
  )
  .addOption(
    new Option('--grade <grade>', 'the condition to value')
      .choices(gradeSchema.options)
      .default(ASSUMED_GRADE),
  )
  .option('--limit <count>', 'the most sales to list', parseCountArgument, 50)
  .action(async (words: string[], { printing, grade, limit }: ShowFlags) => {
    const details = await loadWorkDetails(words.join(' '), {
      printingNumber: printing,
      grade,
      now: new Date(),
    });
    console.log(formatWorkReport(details, limit));
  });

void runCommand(command);
