import { Command } from 'commander';
import { writeSalesReport } from '../services/sales/report/writeReport';
import { parseIdArgument } from './parseArgument';
import { runCommand } from './runCommand';

const command = new Command('sales:report')
  .description(
    'Print the stored sales as CSV: their ids, their links, and why each is or is not a comp',
  )
  .option('--import <id>', 'only the sales of this import', parseIdArgument)
  .action((flags: { import?: number }) =>
    writeSalesReport(process.stdout, flags.import ?? null),
  );

void runCommand(command);
