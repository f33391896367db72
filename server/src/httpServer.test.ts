import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { httpServerFor, listen } from './httpServer.ts';

for (const hangsUp of [false, true]) {
  test(`stopping waits for a call whose caller ${hangsUp ? 'has hung up' : 'is still there'}`, async () => {
    const { http, stop } = httpServerFor(express().get('/', () => {}));
    const request = get(await listen(http, { HOST: '127.0.0.1', PORT: 0 })).on('error', () => {});
    const [, response] = await once(http, 'request');
    if (hangsUp) await Promise.all([once(response, 'close'), request.destroy()]);
    const answered = hangsUp || once(request, 'response');

    const wasAnsweredAtStop = stop().then(() => response.headersSent);
    await sleep(200);
    response.status(204).end();
    assert.equal(await wasAnsweredAtStop, true);
    await answered;
  });
}
