#!/usr/bin/env node
import { readFileSync } from 'node:fs';

const HELP = `Usage: school-newsletter-organizer [command]

  (no command)   Serve the app and its API.
  read [--today YYYY-MM-DD] [--locale en-GB] FILE...
                 Read the files as one notice and print it as JSON.
  --help         Show this text.
  --version      Show the version.

Settings are environment variables:
  PORT           Port to listen on (3000).
  HOST           Address to listen on (127.0.0.1).
  DATA_DIR       Folder of the private database (./data).
  MONGODB_URI    A MongoDB replica set to use in place of the private database.
  SMTP_URL       Mail server. Without it, sign-in codes are printed here.
  MAIL_FROM      Sender of the mail.
  TRUST_PROXY    Addresses of reverse proxies whose X-Forwarded-For is believed.
  READERS        Notices that this process reads at once (1).
  WEB_DIR        Folder of the browser app.`;

function version(): string {
  const manifest = readFileSync(new URL('../../package.json', import.meta.url), 'utf8');
  return (JSON.parse(manifest) as { version: string }).version;
}

// Serving and reading each import their own code, so that neither pays for loading the other.
const [command, ...args] = process.argv.slice(2);
if (command === undefined) {
  const { serveCommand } = await import('./serveCommand.ts');
  await serveCommand();
} else if (command === 'read') {
  const { readCommand } = await import('@newsletter/reader');
  process.exitCode = await readCommand(args);
} else if (command === '--help' || command === '-h') {
  console.log(HELP);
} else if (command === '--version' || command === '-v') {
  console.log(version());
} else {
  console.error(`Unknown command "${command}". Try --help.`);
  process.exitCode = 2;
}
