export { tableStatements } from './statements.ts';
export { untangleTables } from './untangle.ts';
