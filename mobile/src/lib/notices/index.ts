export { countUnsentNotices, type ListedNotice, type NoticeStage, useNoticeList } from './list';
export { startNotices } from './start';
