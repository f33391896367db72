export { DoubtList } from './DoubtList';
export { SavedEntryDoubts } from './SavedEntryDoubts';
