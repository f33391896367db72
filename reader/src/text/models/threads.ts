import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { prepareNetworks, type NetworkName } from './networks.ts';

export interface Job {
  network: NetworkName;
  greys: Uint8Array;
  width: number;
  height: number;
  /** The grey that the network takes for 0, and the difference from it that it takes for 1. */
  middle: number;
  reach: number;
}

interface Waiting {
  job: Job;
  resolve: (output: Float32Array) => void;
  reject: (error: unknown) => void;
}

interface Thread {
  worker: Worker;
  jobs: Waiting[];
  loaded: Set<NetworkName>;
}

/** Each thread holds its own copy of a network that it runs. The main thread has work enough for a fourth core. */
const MOST_THREADS = {
  recogniser: Math.min(3, availableParallelism()),
  detector: 1,
};
const JOBS_IN_HAND = 8;

const threads: Thread[] = [];
const queue: Waiting[] = [];
let networks: ReturnType<typeof prepareNetworks> | undefined;

function spawnWorker(): Worker {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const options = {
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
  };
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(new URL('inference.worker.js', import.meta.url), options);
  // Run from source, a thread has to load TypeScript for itself.
  const [loader, source] = [import.meta.resolve('tsx/esm/api'), import.meta.resolve('./inference.worker.ts')];
  const program = `import(${JSON.stringify(loader)}).then((tsx) => (tsx.register(), import(${JSON.stringify(source)})))`;
  return new Worker(program, { ...options, eval: true });
}

function startThread(): Thread {
  const thread: Thread = { worker: spawnWorker(), jobs: [], loaded: new Set() };
  thread.worker.on('message', (output: Float32Array) => {
    thread.jobs.shift()!.resolve(output);
    dispatch();
  });
  thread.worker.on('error', (error) => {
    threads.splice(threads.indexOf(thread), 1);
    for (const { reject } of [...thread.jobs, ...queue.splice(0)]) reject(error);
  });
  threads.push(thread);
  return thread;
}

/** An idle thread, else a new one, else one with room for a next job, so that none waits on this thread. */
function threadFor({ network }: Job): Thread | undefined {
  const most = MOST_THREADS[network];
  const able = threads.slice(0, most);
  const idle = able.findLast(({ jobs }) => !jobs.length);
  return (
    idle ?? (able.length < most ? startThread() : able.findLast(({ jobs }) => jobs.length < JOBS_IN_HAND))
  );
}

function send({ worker, loaded }: Thread, job: Job): void {
  const file = loaded.has(job.network) ? undefined : (networks ??= prepareNetworks())[job.network];
  loaded.add(job.network);
  worker.postMessage({ job, file });
}

function dispatch(): void {
  for (const waiting of [...queue]) {
    const thread = threadFor(waiting.job);
    if (!thread) continue;
    queue.splice(queue.indexOf(waiting), 1);
    thread.jobs.push(waiting);
    send(thread, waiting.job);
  }
  for (const { worker, jobs } of threads) worker[jobs.length ? 'ref' : 'unref']();
}

/** Runs a network on the next free thread. Threads start on demand, and keep no process alive when idle. */
export function infer(job: Job): Promise<Float32Array> {
  return new Promise((resolve, reject) => {
    queue.push({ job, resolve, reject });
    dispatch();
  });
}
