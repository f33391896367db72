import assert from 'node:assert/strict';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { buildApp } from '../app.ts';
import { addressOf } from '../middleware/caller.ts';
import { settingsFrom } from '../settings.ts';
import { temporaryFolder } from './testServer.ts';

const HASHED = 'index-0123456789abcdef0123456789abcdef.js';
const PAGE_VISIT = 'text/html,application/xhtml+xml,*/*;q=0.8';

const dir = await temporaryFolder();
after(() => rmSync(dir, { recursive: true }));
for (const name of ['index.html', 'sw.js', HASHED]) {
  writeFileSync(path.join(dir, name), name);
  writeFileSync(path.join(dir, `${name}.br`), brotliCompressSync(name));
  writeFileSync(path.join(dir, `${name}.gz`), gzipSync(name));
}
const app = buildApp({ settings: settingsFrom({ WEB_DIR: dir }) });
const get = (url) => supertest(app).get(url);

test('a page visit to any path gets the app, and other calls get the API', async () => {
  for (const url of ['/', '/app/calendar?day=2027-03-12', '/family']) {
    await get(url).set('Accept', PAGE_VISIT).expect(200, 'index.html').expect('Cache-Control', 'no-cache');
  }
  await get('/').expect(200, 'index.html');
  for (const accept of ['*/*', 'application/json, text/plain, */*'])
    await get('/family').set('Accept', accept).expect(401);
  for (const url of ['/nothing', '/missing.js'])
    assert.equal((await get(url).expect(404)).body.error.code, 'not-found');
});

test('hashed files are cached for good, the others are checked each time, and all come precompressed', async () => {
  await get(`/${HASHED}`)
    .expect('Cache-Control', /immutable/)
    .expect('Content-Type', /javascript/);
  await get('/sw.js').expect('Cache-Control', 'no-cache');
  for (const [offered, chosen] of [
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
  ]) {
    for (const url of ['/', `/${HASHED}`])
      await get(url).set('Accept-Encoding', offered).expect('Content-Encoding', chosen);
  }
});

test('the page may show picked photos, and works over plain HTTP', async () => {
  const policy = (await get('/')).headers['content-security-policy'];
  assert.match(policy, /img-src 'self' blob: data:/);
  assert.match(policy, /script-src 'self';/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
});

test('a forwarded address is believed only from a proxy named in TRUST_PROXY', () => {
  const addressSeenBy = (env) => {
    const { request } = buildApp({ settings: settingsFrom({ WEB_DIR: dir, ...env }) });
    const call = {
      headers: { 'x-forwarded-for': '10.0.0.1, 10.0.0.2' },
      socket: { remoteAddress: '::ffff:127.0.0.1' },
    };
    return addressOf(Object.setPrototypeOf(call, request));
  };
  assert.deepEqual(
    [addressSeenBy({}), addressSeenBy({ TRUST_PROXY: 'loopback' })],
    ['127.0.0.1', '10.0.0.2'],
  );
});
