export { readCommand } from './command.ts';
export { admitFiles, type AdmittedFile, type NoticeFile } from './pages/files.ts';
export { readNotice, type ReadOptions } from './readNotice.ts';
export { RefusedFile, type RefusalCode } from './refusedFile.ts';
