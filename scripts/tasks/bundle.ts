import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from '../prepared.mjs';

const WORKSPACES = { reader: ['reader'], server: ['server', 'reader'] };

// Bundled CommonJS packages still call require for Node's own modules.
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

function workersOf(workspace: string): string[] {
  const folder = path.join(ROOT, workspace, 'src');
  return fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.worker.ts') && !file.startsWith('test'))
    .map((file) => path.join(folder, file));
}

/** One flat folder, which starts much sooner than the sources do. Only the root's dependencies stay outside it. */
export async function bundle(target: keyof typeof WORKSPACES, outdir: string): Promise<void> {
  fs.rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [path.join(ROOT, target, 'src/bin.ts'), ...WORKSPACES[target].flatMap(workersOf)],
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    banner: { js: REQUIRE_SHIM },
    logLevel: 'warning',
  });
}
