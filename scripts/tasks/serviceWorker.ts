import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { MOBILE } from './shell.ts';

const WORKER = 'service-worker.js';
/** All that the app needs to open. A sample notice is of no use without the server, so it is left out. */
const NEEDED = /\.(html|js|css|ttf|woff2|png|ico|webmanifest)$/;
const HANDWRITING = /Caveat|PatrickHand/;
/** The browser's own cache then serves the worker too, so the first visit downloads nothing twice. */
const NAMED_BY_CONTENT = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** Adds the worker that lets the exported app open offline. It changes whenever one of the files does. */
export async function addServiceWorker(webDir: string): Promise<void> {
  const names = await fs.readdir(webDir, { recursive: true });
  const describe = async (name: string): Promise<{ url: string; revision: string | null }> => ({
    url: `/${name.split(path.sep).join('/')}`,
    revision: NAMED_BY_CONTENT.test(name)
      ? null
      : createHash('sha256')
          .update(await fs.readFile(path.join(webDir, name)))
          .digest('hex'),
  });
  const files = await Promise.all(
    names
      .filter((name) => NEEDED.test(name) && !HANDWRITING.test(name) && name !== WORKER)
      .sort()
      .map(describe),
  );
  await build({
    entryPoints: [path.join(MOBILE, 'serviceWorker/index.ts')],
    outfile: path.join(webDir, WORKER),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
