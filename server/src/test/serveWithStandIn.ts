/** The server as a process of its own, with the stand-in reader. */
import { startServer } from '../server.ts';
import { settingsFrom } from '../settings.ts';
import { STAND_IN_READER } from './testServer.ts';

const server = await startServer(settingsFrom(process.env), STAND_IN_READER);
console.log(`Ready at ${server.url}`);
process.on('SIGINT', () => server.stop().then(() => process.exit(0)));
