import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';

export interface WorkerEntry {
  script: string;
  execArgv: string[];
}

/** How to fork `<name>.worker`, which lies beside its caller: as TypeScript in a checkout, bundled once built. */
export function workerEntry(name: string, callerUrl: string): WorkerEntry {
  const isSource = new URL(callerUrl).pathname.endsWith('.ts');
  const script = fileURLToPath(new URL(`${name}.worker.${isSource ? 'ts' : 'js'}`, callerUrl));
  if (!isSource) return { script, execArgv: [] };
  return { script, execArgv: ['--import', pathToFileURL(createRequire(callerUrl).resolve('tsx')).href] };
}
