import { createExclusionCommand } from './exclusionCommand';
import { runCommand } from './runCommand';

void runCommand(
  createExclusionCommand('sales:restore', false).description(
    'Let excluded sales count again',
  ),
);
