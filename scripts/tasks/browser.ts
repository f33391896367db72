import { ensureChromium } from './chromium.ts';
import { exitOnFailure, run } from './shell.ts';

await ensureChromium()
  .then(() => run('playwright', ['test', ...process.argv.slice(2)]))
  .catch(exitOnFailure);
