import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { addServiceWorker } from './serviceWorker.ts';
import { MOBILE, run } from './shell.ts';

const COMPRESSIBLE = /\.(js|css|html|json|ttf|webmanifest)$/;

async function precompress(file: string): Promise<void> {
  const bytes = await fs.readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 };
  await Promise.all([
    promisify(zlib.brotliCompress)(bytes, { params }).then((packed) => fs.writeFile(`${file}.br`, packed)),
    promisify(zlib.gzip)(bytes, { level: 9 }).then((packed) => fs.writeFile(`${file}.gz`, packed)),
  ]);
}

export async function exportWeb(outdir: string): Promise<void> {
  console.error('Building the browser app. This takes up to a minute, once.');
  await run('expo', ['export', '--platform', 'web', '--output-dir', outdir], {
    cwd: MOBILE,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await addServiceWorker(outdir);
  const files = await fs.readdir(outdir, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(path.join(outdir, file))),
  );
}
