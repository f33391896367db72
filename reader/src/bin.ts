import { readCommand } from './command.ts';

process.exitCode = await readCommand(process.argv.slice(2));
