import { existsSync, readdirSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';

const THREADS = '/proc/self/task';

// On a thread of its own, because it must act while the main one is stuck in a file.
const WATCHDOG = `
  const { parent, maxBytes } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.ppid !== parent || process.memoryUsage.rss() > maxBytes) process.kill(process.pid, 'SIGKILL');
  }, 200);`;

/** Makes this child process give way to the API, and end if it outgrows its memory or outlives its parent. */
export function confineProcess(maxMemoryMb: number): void {
  // Only root may raise a priority, so one that is lower already stays.
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  // Linux keeps a priority for each thread, which the threads that it starts inherit.
  for (const id of existsSync(THREADS) ? readdirSync(THREADS).map(Number) : [0]) setPriority(id, priority);
  const workerData = { parent: process.ppid, maxBytes: maxMemoryMb * 1024 * 1024 };
  new Worker(WATCHDOG, { eval: true, execArgv: [], workerData }).unref();
  // Ctrl-C reaches the whole process group; the server must not take that for a crash caused by the file.
  process.on('SIGINT', () => {});
}
