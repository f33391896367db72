import { parentPort } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { NetworkName } from './networks.ts';
import type { Job } from './threads.ts';

const sessions = new Map<NetworkName, InferenceSession>();

/** One thread a session: lines spread over threads far better than one line's layers do. */
const OPTIONS = {
  intraOpNumThreads: 1,
  enableMemPattern: false,
  logSeverityLevel: 3,
} as const;

function toTensor({ greys, width, height, middle, reach }: Job): Tensor {
  const values = new Float32Array(greys.length);
  for (let index = 0; index < greys.length; index++) values[index] = (greys[index]! - middle) / reach;
  return new Tensor(values, [1, 1, height, width]);
}

async function infer(job: Job, file?: Uint8Array): Promise<void> {
  const { network } = job;
  if (file) sessions.set(network, await InferenceSession.create(file, OPTIONS));
  const outputs = await sessions.get(network)!.run({ x: toTensor(job) });
  parentPort!.postMessage(Object.values(outputs)[0]!.data);
}

// Answers go back in the order of the jobs. A failure ends the thread, which fails them.
let finished = Promise.resolve();
parentPort!.on('message', ({ job, file }: { job: Job; file?: Uint8Array }) => {
  finished = finished.then(() => infer(job, file));
});
