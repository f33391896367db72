import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { LIMITS } from '@newsletter/shared';
import { pdf, text } from '../test/pdfs.ts';
import { draw, writeLetter } from '../test/pictures.ts';
import { admitFiles } from './files.ts';

const png = draw(writeLetter);
const jpeg = await sharp(png).jpeg().toBuffer();
const pages = (count) => pdf(Array(count).fill(text('Hello', 50, 700)));

function claimingHugeSize(original) {
  const bytes = Buffer.from(original);
  bytes.writeUInt32BE(30_000, 16);
  bytes.writeUInt32BE(30_000, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

const KEY = `<${'ab'.repeat(32)}>`;
const REFUSALS = [
  ['empty', 'an empty file', Buffer.alloc(0)],
  ['unsupported', 'a text file', Buffer.from('Dear parents')],
  ['unsupported', 'a drawing in markup', Buffer.from('<svg width="9" height="9"/>')],
  ['corrupt', 'half a photo', jpeg.subarray(0, jpeg.length / 2)],
  ['corrupt', 'a PDF with nothing in it', Buffer.from('%PDF-1.4 and no more')],
  [
    'locked',
    'a locked PDF',
    await pdf([''], {
      trailer: `/ID [${KEY} ${KEY}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -1 /O ${KEY} /U ${KEY} >>`,
    }),
  ],
  ['too-large', 'too many bytes', Buffer.alloc(LIMITS.pageBytes + 1)],
  ['too-many-pixels', 'an absurd pixel size', claimingHugeSize(png)],
  ['too-many-pages', 'an eleventh page', await pages(LIMITS.pagesPerNotice)],
];

for (const [code, what, bytes] of REFUSALS) {
  test(`refuses ${what}, naming the file`, async () => {
    const files = [
      { name: 'good.png', bytes: png },
      { name: 'bad.jpg', bytes },
    ];
    await assert.rejects(admitFiles(files), {
      name: 'RefusedFile',
      code,
      fileName: 'bad.jpg',
      message: /bad\.jpg/,
    });
  });
}

test('a photo comes back upright, without its location', async () => {
  const tagged = sharp(png)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });
  const [{ bytes, contentType }] = await admitFiles([
    { name: 'photo', bytes: await tagged.jpeg().toBuffer() },
  ]);
  const { width, height, exif } = await sharp(bytes).metadata();
  assert.deepEqual([contentType, width, height, exif], ['image/jpeg', 600, 900, undefined]);
});

test('WebP and HEIC become JPEG, whatever they are called', async () => {
  const heic = readFileSync(new URL('../../fixtures/note.heic', import.meta.url));
  for (const original of [await sharp(png).webp().toBuffer(), heic]) {
    const [{ bytes }] = await admitFiles([{ name: 'scan.pdf', bytes: original }]);
    assert.equal((await sharp(bytes).metadata()).format, 'jpeg');
  }
});

test('a PDF comes back as it is, with its page count', async () => {
  const bytes = await pages(3);
  assert.deepEqual(await admitFiles([{ name: 'a', bytes }]), [
    { name: 'a', bytes, pageCount: 3, contentType: 'application/pdf' },
  ]);
});
