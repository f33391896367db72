import { AxiosError } from 'axios';
import { deleteNotice } from '../../../store/records';
import { storageScope } from '../../../store/session';
import { noticeCalls } from '../../../api/notices';
import { files } from '../device/files';
import { addPages } from './pages';
import { pageKey, scans } from './scans';
import { discardNotice, queueScan, sendQueued, stopUploads, useUploads } from './uploads';

jest.mock('../../../store/session', () => ({ storageScope: jest.fn() }));
jest.mock('../../../store/copy', () => ({
  activeEngine: () => ({ parts: { author: {} }, pull: async () => true }),
}));
jest.mock('../../../store/records', () => ({ deleteNotice: jest.fn() }));
jest.mock('../../../api/notices', () => ({ noticeCalls: { upload: jest.fn() } }));
jest.mock('../device/shrink', () => ({ shrink: () => Promise.reject(new Error('Cannot decode')) }));
jest.mock('../device/files', () => {
  const kept = new Set();
  return {
    files: {
      keep: async (key) => kept.add(key) && 100,
      attach: async (_form, _field, key) => kept.has(key),
      remove: async (key) => kept.delete(key),
      removeFolder: async (prefix) => kept.forEach((key) => key.startsWith(prefix) && kept.delete(key)),
    },
  };
});

const pdf = (name) => ({ uri: `file:///${name}`, name, type: '' });
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const answer = (status, error) =>
  new AxiosError('', '', undefined, undefined, { status, headers: {}, data: { error } });

async function signInTo(scope) {
  stopUploads();
  storageScope.mockReturnValue(scope);
  await scans.load();
}

async function queue(id = 'one') {
  await addPages(id, [pdf('a.pdf'), pdf('a.pdf')]);
  await queueScan(id);
  await settle();
}

let families = 0;
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 2, 2, 12) });
  jest.clearAllMocks();
  noticeCalls.upload.mockReset();
  await signInTo(`family-${++families}/`);
});
afterEach(stopUploads);

test('a HEIC that the device cannot draw is kept for the server, and other such files are refused by name', async () => {
  expect(await addPages('one', [pdf('IMG.HEIC'), pdf('notes.docx')])).toEqual([
    expect.stringContaining('“notes.docx”'),
  ]);
  expect(scans.get('one').pages).toMatchObject([{ name: 'IMG.HEIC' }]);
});

test('offline, a notice waits across a restart with the day of its scan, and then goes once', async () => {
  noticeCalls.upload.mockRejectedValue(new AxiosError('Network Error'));
  await queue();
  expect(useUploads.getState().holdUp).toBe('offline');
  const scope = storageScope();
  await signInTo(null);
  jest.setSystemTime(new Date(2027, 2, 5));
  await signInTo(scope);
  expect(scans.all()).toMatchObject([{ state: 'queued', scannedOn: '2027-03-02' }]);

  noticeCalls.upload.mockReset();
  sendQueued();
  sendQueued();
  await settle(120_000);
  expect(noticeCalls.upload).toHaveBeenCalledTimes(1);
  expect(scans.all()).toEqual([]);
});

test('a 401 parks the notice for its own member, and nobody else sends it', async () => {
  noticeCalls.upload.mockRejectedValue(answer(401, { code: 'signed-out', message: 'Sign in.' }));
  await queue();
  const scope = storageScope();
  await signInTo('someone-else/');
  sendQueued();
  await settle(120_000);
  expect(noticeCalls.upload).toHaveBeenCalledTimes(1);
  await signInTo(scope);
  expect(scans.all()).toMatchObject([{ state: 'queued' }]);
});

test('a refused notice is a draft again, with its pages, and the next one still goes', async () => {
  noticeCalls.upload.mockRejectedValueOnce(
    answer(422, { code: 'corrupt', message: '“a%202.pdf” is damaged.', fileName: 'a%202.pdf' }),
  );
  await queue('one');
  await queue('two');
  const refusal = { message: '“a 2.pdf” is damaged.', fileName: 'a 2.pdf' };
  expect(scans.all()).toMatchObject([
    { id: 'one', state: 'draft', refusal, pages: [{ name: 'a.pdf' }, { name: 'a 2.pdf' }] },
  ]);
});

test('a page that has gone from the device is named, and nothing is sent without it', async () => {
  await addPages('one', [pdf('a.pdf')]);
  await files.remove(pageKey('one', scans.get('one').pages[0]));
  await queueScan('one');
  await settle();
  expect(scans.get('one').refusal.fileName).toBe('a.pdf');
  expect(noticeCalls.upload).not.toHaveBeenCalled();
});

describe('an upload that hangs', () => {
  beforeEach(async () => {
    noticeCalls.upload.mockImplementationOnce(
      (_form, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    await queue();
  });

  test('is started again', async () => {
    await settle(65_000);
    expect(noticeCalls.upload).toHaveBeenCalledTimes(2);
    expect(scans.all()).toEqual([]);
  });

  test('stops when its notice is deleted, here and on the server', async () => {
    await discardNotice('one');
    await settle(120_000);
    expect(noticeCalls.upload).toHaveBeenCalledTimes(1);
    expect(deleteNotice).toHaveBeenCalledWith('one');
    expect(scans.all()).toEqual([]);
  });
});
