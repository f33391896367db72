import { parentPort, workerData } from 'node:worker_threads';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { NetworkName } from './networks.ts';
import type { Job } from './threads.ts';

const files = workerData as Record<NetworkName, Uint8Array>;
const sessions: Partial<Record<NetworkName, InferenceSession>> = {};

/** One thread a session: lines spread over threads far better than one line's layers do. */
const OPTIONS = {
  intraOpNumThreads: 1,
  enableMemPattern: false,

  logSeverityLevel: 3,
} as const;

async function infer({ network, pixels, width, height }: Job): Promise<Float32Array> {
  const session = (sessions[network] ??= await InferenceSession.create(files[network], OPTIONS));
  const outputs = await session.run({ x: new Tensor(pixels, [1, 1, height, width]) });
  return Object.values(outputs)[0]!.data as Float32Array;
}

// A failure ends the thread, which fails its job.
parentPort!.on('message', (job: Job) => void infer(job).then((output) => parentPort!.postMessage(output)));
