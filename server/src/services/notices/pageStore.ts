/**
 * Page files, in GridFS. GridFS cannot join a transaction, so a file is listed as loose before it is written and
 * again when its notice lets go of it. Whatever stays loose is erased, and no crash can strand a page.
 */
import { finished } from 'node:stream/promises';
import { addHours } from 'date-fns/addHours';
import { type ClientSession, mongo } from 'mongoose';
import { database } from '../../database/connection.ts';
import { LoosePages } from '../../models/LoosePage.ts';

const BUCKET = 'pages';
const CHUNK_BYTES = 1024 * 1024;
const ERASE_BATCH = 200;

export interface PageFile {
  name: string;
  bytes: Uint8Array;
  contentType: string;
}

const bucket = (): mongo.GridFSBucket =>
  new mongo.GridFSBucket(database(), { bucketName: BUCKET, chunkSizeBytes: CHUNK_BYTES });

const fileId = (key: string): mongo.ObjectId => new mongo.ObjectId(key);

/** GridFS builds these on its first upload, but erasing needs them even if that never finished. */
export async function preparePageStore(): Promise<void> {
  await Promise.all([
    database().collection(`${BUCKET}.chunks`).createIndex({ files_id: 1, n: 1 }, { unique: true }),
    database().collection(`${BUCKET}.files`).createIndex({ filename: 1, uploadDate: 1 }),
  ]);
}

/** Stores the files for a commit that `use` makes, and erases those that it does not hold on to. */
export async function withStoredPages<T>(files: PageFile[], use: (keys: string[]) => Promise<T>): Promise<T> {
  const pages = files.map((file) => ({ ...file, key: new mongo.ObjectId().toHexString() }));
  const keys = pages.map(({ key }) => key);
  await LoosePages.insertMany(keys.map((_id) => ({ _id, eraseAt: addHours(new Date(), 1) })));
  await Promise.all(
    pages.map(({ key, name, bytes, contentType }) =>
      finished(
        bucket()
          .openUploadStream(name, { id: fileId(key), metadata: { contentType } })
          .end(bytes),
      ),
    ),
  );
  try {
    return await use(keys);
  } finally {
    await LoosePages.updateMany({ _id: keys }, { eraseAt: new Date(0) });
  }
}

export async function holdPages(keys: string[], session: ClientSession): Promise<void> {
  const { deletedCount } = await LoosePages.deleteMany(
    { _id: keys, eraseAt: { $gt: new Date() } },
    { session },
  );
  if (deletedCount < keys.length) throw new Error('The pages were left loose for too long.');
}

export async function releasePages(keys: string[], session: ClientSession): Promise<void> {
  await LoosePages.insertMany(
    keys.map((_id) => ({ _id, eraseAt: new Date(0) })),
    { session },
  );
}

export async function eraseLoosePages(): Promise<void> {
  for (;;) {
    const loose = await LoosePages.find({ eraseAt: { $lte: new Date() } })
      .limit(ERASE_BATCH)
      .lean();
    if (loose.length === 0) return;
    const keys = loose.map(({ _id }) => _id);
    const ids = { $in: keys.map(fileId) };
    await database().collection(`${BUCKET}.files`).deleteMany({ _id: ids });
    await database().collection(`${BUCKET}.chunks`).deleteMany({ files_id: ids });
    await LoosePages.deleteMany({ _id: keys });
  }
}

export async function loadPage(key: string): Promise<PageFile | null> {
  const [file] = await bucket()
    .find({ _id: fileId(key) })
    .toArray();
  if (!file) return null;
  const bytes = Buffer.concat(await bucket().openDownloadStream(file._id).toArray());
  return { name: file.filename, bytes, contentType: String(file.metadata?.contentType) };
}
