import { parentPort } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { NetworkName } from './networks.ts';
import type { Job } from './threads.ts';

const sessions = new Map<NetworkName, InferenceSession>();

/** One thread a session: lines spread over threads far better than one line's layers do. */
const OPTIONS = {
  intraOpNumThreads: 1,
  enableMemPattern: false,
  enableCpuMemArena: false,
  logSeverityLevel: 3,
} as const;

async function infer({ network, pixels, width, height }: Job, file?: Uint8Array): Promise<void> {
  if (file) sessions.set(network, await InferenceSession.create(file, OPTIONS));
  const outputs = await sessions.get(network)!.run({ x: new Tensor(pixels, [1, 1, height, width]) });
  parentPort!.postMessage(Object.values(outputs)[0]!.data);
}

// Answers go back in the order of the jobs. A failure ends the thread, which fails them.
let finished = Promise.resolve();
parentPort!.on('message', ({ job, file }: { job: Job; file?: Uint8Array }) => {
  finished = finished.then(() => infer(job, file));
});
