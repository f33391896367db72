export { startMongod, type PrivateMongod } from './database/mongod.ts';
export { startServer, type RunningServer } from './server.ts';
export { settingsFrom, type Settings } from './settings.ts';
