// Serves the API on the local network and starts Expo with that address filled in.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from '../prepared.mjs';
import { exitOnFailure, MOBILE, run } from './shell.ts';

// The package can be required, but not imported.
const { lanNetworkSync } = createRequire(import.meta.url)('lan-network') as typeof import('lan-network');

const server = spawn(process.execPath, [path.join(ROOT, 'dist/server/bin.js')], {
  env: { HOST: '0.0.0.0', ...process.env },
  stdio: ['ignore', 'pipe', 'inherit'],
});
process.on('exit', () => server.kill());
void once(server, 'exit').then(([status]) => process.exit(Number(status)));

// Sign-in codes arrive on the server's output, so it keeps flowing beside Expo's.
const port = await new Promise<string>((resolve) => {
  createInterface(server.stdout).on('line', (line) => {
    console.log(line);
    const announced = /http:\/\/\S+:(\d+)/.exec(line)?.[1];
    if (announced) resolve(announced);
  });
});

const { address: host } = lanNetworkSync({ noProbe: true, noDhcp: true });
const address = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${port}`;
console.log(`The phone will use ${address}. Open the code below in Expo Go, on the same network.`);
await run('expo', ['start', '--go', ...process.argv.slice(2)], {
  cwd: MOBILE,
  env: { EXPO_PUBLIC_API_URL: address },
}).catch(exitOnFailure);
process.exit();
