export { isColourCoded } from './calendars/colourCoded.ts';
export { tableStatements } from './statements.ts';
export { untangleTables } from './untangle.ts';
