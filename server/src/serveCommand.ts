import { StartupError } from './lib/errors.ts';
import { startServer } from './server.ts';
import { settingsFrom } from './settings.ts';

const STOP_DEADLINE_MS = 30_000;

/** Serves until a signal asks it to stop. */
export async function serveCommand(): Promise<void> {
  try {
    const server = await startServer(settingsFrom(process.env));
    // A terminal and npm each pass Ctrl-C on, so a second signal must not cut the first one's work short.
    let stopping: Promise<never> | undefined;
    const stop = (): void => {
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS);
      stopping ??= server.stop().then(() => process.exit(0));
    };
    process.on('SIGINT', stop).on('SIGTERM', stop);
    console.log(`School Newsletter Organizer is ready at ${server.url}`);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
