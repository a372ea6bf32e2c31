import { createExclusionCommand } from './exclusionCommand';
import { runCommand } from './runCommand';

void runCommand(
  createExclusionCommand('sales:exclude', true).description(
    'Leave sales out of every value, also when they are imported again',
  ),
);
