export { Audience } from './Audience';
export { ChildChips } from './ChildChips';
export { DoubtList } from './DoubtList';
export { EntryEditor } from './EntryEditor';
export { ItemRow } from './ItemRow';
