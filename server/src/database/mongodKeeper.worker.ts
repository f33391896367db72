/**
 * Runs the mongod named in its arguments, and stops it when the parent lets go of the IPC channel, which also
 * happens when the parent is killed outright. It sends the parent mongod's process id, then its exit report.
 */
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

export type KeeperMessage = { pid: number } | { complaint: string };

const [program = '', ...args] = process.argv.slice(2);
const mongod = spawn(program, args, { stdio: ['ignore', 'pipe', 'pipe'], windowsHide: true });

// Only errors are kept of mongod's log, whose other lines can quote stored data.
let complaint = '';
createInterface(mongod.stdout).on('line', (line) => {
  if (/"s":"[EF]"/.test(line)) complaint ||= line;
});
createInterface(mongod.stderr).on('line', (line) => (complaint ||= line));
mongod.on('error', (error) => (complaint ||= error.message));

const tell = (message: KeeperMessage, then = (): void => {}): unknown => process.send?.(message, then);
if (mongod.pid) tell({ pid: mongod.pid });
mongod.on('close', () => tell({ complaint }, () => process.exit()));

process.on('disconnect', () => mongod.kill()).on('SIGTERM', () => mongod.kill());
if (!process.connected) mongod.kill();
