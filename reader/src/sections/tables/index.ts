export { isColourCoded } from './calendars/smallCalendars.ts';
export { tableStatements } from './statements.ts';
export { untangleTables } from './untangle.ts';
export { withDatedRemarksApart } from './remarks.ts';
