import type { Server } from 'node:http';
import { LIVE_SIGNED_OUT, type LiveRequest, liveRequestSchema } from '@newsletter/shared';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import { logFailure } from '../lib/errors.ts';
import { SERVER_LIMITS } from '../limits.ts';
import { callerOf } from '../services/accounts/sessions.ts';
import { countCall } from '../services/rates.ts';
import { markShown } from '../services/reminders/delivery.ts';
import { Audience, type OpenApp, send } from './Audience.ts';
import { watchDatabase } from './watchDatabase.ts';

const HELLO_WITHIN_MS = 10_000;
const PING_MS = 30_000;
const MESSAGE_BYTES = 1024;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

function requestIn(data: RawData): LiveRequest | null {
  try {
    return liveRequestSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

async function greet(socket: WebSocket, token: string, audience: Audience): Promise<OpenApp | null> {
  const caller = await callerOf(token);
  if (!caller) socket.close(LIVE_SIGNED_OUT);
  if (!caller || socket.readyState !== socket.OPEN) return null;
  const app = { ...caller, socket };
  audience.add(app);
  socket.on('close', () => audience.delete(app));
  for (const oldest of audience.appsOf(app.userId).slice(0, -SERVER_LIMITS.socketsPerUser)) {
    oldest.socket.close(TRY_AGAIN_LATER);
  }

  // A sign-out or a removal between the look-up and the listing would otherwise go unheard.
  const current = await callerOf(token);
  if (!current) socket.close(LIVE_SIGNED_OUT);
  else if (current.familyId !== caller.familyId) socket.close(TRY_AGAIN_LATER);
  else send(socket, { type: 'ready' });
  return app;
}

function converse(socket: WebSocket, audience: Audience): void {
  const silence = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  let greeted: Promise<OpenApp | null> | undefined;

  const handle = async (request: LiveRequest | null): Promise<void> => {
    if (request?.type === 'hello' && !greeted) {
      clearTimeout(silence);
      await (greeted = greet(socket, request.token, audience));
    } else if (request?.type === 'reminder-shown' && greeted) {
      const app = await greeted;
      if (app) await countCall(app.userId).then(() => markShown(app.userId, request.key));
    } else {
      socket.close(POLICY_VIOLATION);
    }
  };
  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    handle(requestIn(data)).catch((error) => {
      logFailure('answering a socket', error);
      socket.close(TRY_AGAIN_LATER);
    });
  });
  socket.on('close', () => clearTimeout(silence));
  // ws has already closed a socket that broke the protocol; without a listener the error would end the process.
  socket.on('error', () => {});
}

/** Serves `/live`. An app that loses its socket reconnects and pulls, so dropping one never loses anything. */
export async function serveLive(server: Server): Promise<{ stop(): Promise<void> }> {
  const sockets = new WebSocketServer({ noServer: true, path: '/live', maxPayload: MESSAGE_BYTES });
  const dropAll = (): void => sockets.clients.forEach((socket) => socket.terminate());
  const audience = new Audience();
  const watcher = await watchDatabase(audience, dropAll);

  const unanswered = new WeakSet<WebSocket>();
  server.on('upgrade', (request, connection, head) =>
    sockets.handleUpgrade(request, connection, head, (socket) => {
      socket.on('pong', () => unanswered.delete(socket));
      converse(socket, audience);
    }),
  );
  const pings = setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, PING_MS);

  return {
    async stop() {
      clearInterval(pings);
      sockets.close();
      dropAll();
      await watcher.stop();
    },
  };
}
