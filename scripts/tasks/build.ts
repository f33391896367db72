// Usage: build.ts reader|server|web... [--out DIR]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT } from '../prepared.mjs';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } });

for (const target of positionals) {
  const outdir = path.resolve(values.out ?? path.join(ROOT, 'dist', target));
  if (target === 'web') await (await import('./web.ts')).exportWeb(outdir);
  else if (target === 'reader' || target === 'server')
    await (await import('./bundle.ts')).bundle(target, outdir);
  else throw new Error(`There is no "${target}" to build. Name reader, server or web.`);
}
