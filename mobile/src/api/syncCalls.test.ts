import { AxiosError } from 'axios';
import { failureOf } from './errors';
import { createHttp } from './http';
import { syncCallsOn } from './syncCalls';

it('waits longer after each timeout, until a call gets through', async () => {
  const waits = [];
  const adapter = async (config) => {
    waits.push(config.timeout);
    if (config.timeout < 60_000) throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    return { status: 200, headers: {}, data: { familyId: 'family' }, config };
  };
  const calls = syncCallsOn(createHttp({ adapter }), 'family');
  for (let tries = 0; tries < 4; tries++) await calls.changesSince(null).catch(() => {});
  expect(waits).toEqual([15_000, 30_000, 60_000, 15_000]);
});

it.each(['<p>Log in', { captive: true }])('takes %j from a Wi-Fi sign-in page as no answer', async (data) => {
  const adapter = async (config) => ({ status: 200, headers: {}, data, config });
  const calls = syncCallsOn(createHttp({ adapter }), 'family');
  const tick = { type: 'tick', id: 'item', fields: { checked: true, updatedAt: '' } } as const;
  expect(await calls.send(tick, 'key').catch(failureOf)).toBe('unreachable');
  expect(await calls.changesSince(null).catch(failureOf)).toBe('unreachable');
});
