export { ItemRow } from './ItemRow';
