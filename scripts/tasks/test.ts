// Usage: npm test [-- STEP...]
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../prepared.mjs';
import { ensureChromium } from './chromium.ts';
import { exitOnFailure, MOBILE, run } from './shell.ts';

const TYPED_FOLDERS = ['.', 'shared', 'reader', 'server', 'mobile', 'mobile/serviceWorker'];

function nodeTests(...folders: string[]): Promise<void> {
  const files = folders.flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.test.ts'))
      .map((file) => path.join(folder, file)),
  );
  return run('node', ['--import', 'tsx', '--test', '--test-reporter=spec', ...files]);
}

async function exportPhoneBundles(): Promise<void> {
  const outdir = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-bundles-'));
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  try {
    await run('expo', ['export', ...platforms, '--no-bytecode', '--output-dir', outdir], { cwd: MOBILE });
  } finally {
    fs.rmSync(outdir, { recursive: true, force: true });
  }
}

const STEPS: Record<string, () => Promise<void>> = {
  format: () => run('prettier', ['--check', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types: async () => {
    for (const folder of TYPED_FOLDERS) await run('tsc', ['-p', folder]);
  },
  unit: () => nodeTests('shared/src', 'reader/src'),
  api: () => nodeTests('server/src', 'e2e'),
  components: () => run('jest', ['--ci'], { cwd: MOBILE }),
  bundles: exportPhoneBundles,
  browser: () => run('playwright', ['test']),
};

async function runSteps(names: string[]): Promise<void> {
  await ensureChromium();
  for (const name of names) {
    const step = STEPS[name];
    if (!step)
      throw new Error(`There is no step "${name}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
    console.log(`\n== ${name} ==`);
    await step();
  }
  console.log(`\nAll passed: ${names.join(', ')}.`);
}

const chosen = process.argv.slice(2);
await runSteps(chosen.length > 0 ? chosen : Object.keys(STEPS)).catch(exitOnFailure);
