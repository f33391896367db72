// Knows which steps of set-up are already done, so that later starts skip them.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const COMMON = ['package-lock.json', 'scripts/tasks', 'shared/src'];
const STEPS = {
  packages: { output: 'node_modules', inputs: ['package-lock.json'] },
  reader: { output: 'dist/reader', inputs: [...COMMON, 'reader/src'] },
  server: { output: 'dist/server', inputs: [...COMMON, 'reader/src', 'server/src'] },
  web: { output: 'dist/web', inputs: [...COMMON, 'mobile', 'samples'] },
};

/**
 * @param {string} place
 * @returns {string[]}
 */
function filesUnder(place) {
  if (!fs.statSync(place).isDirectory()) return [place];
  return fs
    .readdirSync(place)
    .filter((name) => name !== 'node_modules' && !name.startsWith('.'))
    .flatMap((name) => filesUnder(path.join(place, name)));
}

/** @param {string[]} inputs */
function digestOf(inputs) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap((input) => filesUnder(path.join(ROOT, input)))) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
}

/** @param {string} lockFile */
function tryLock(lockFile) {
  try {
    fs.writeFileSync(lockFile, `${process.pid}`, { flag: 'wx' });
    return true;
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'EEXIST') throw error;
  }
  try {
    process.kill(Number(fs.readFileSync(lockFile, 'utf8')), 0);
  } catch (error) {
    if (/** @type {NodeJS.ErrnoException} */ (error).code === 'ESRCH') fs.rmSync(lockFile, { force: true });
  }
  return false;
}

/**
 * Runs a step unless its inputs are as they were when it last ran. Commands started together take turns.
 * @param {keyof typeof STEPS} step
 * @param {() => void} prepare
 */
export async function ensurePrepared(step, prepare) {
  const { inputs, output } = STEPS[step];
  const stampFile = path.join(ROOT, output, '.prepared');
  const digest = digestOf(inputs);
  const isDone = () => fs.existsSync(stampFile) && fs.readFileSync(stampFile, 'utf8') === digest;
  if (isDone()) return;

  const lockFile = path.join(ROOT, `.${step}.lock`);
  while (!tryLock(lockFile)) await sleep(100);
  try {
    if (isDone()) return;
    prepare();
    fs.writeFileSync(stampFile, digest);
  } finally {
    fs.rmSync(lockFile, { force: true });
  }
}
