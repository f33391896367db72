export { ChildChips } from './ChildChips';
export { blankEntryDraft, type EntryDraft, entryDraftErrors } from './entryDraft';
export { EntryEditor } from './EntryEditor';
