import { AxiosError } from 'axios';
import { createHttp } from './http';
import { syncCallsOn } from './syncCalls';

it('waits longer after each timeout, until a call gets through', async () => {
  const waits = [];
  const adapter = async (config) => {
    waits.push(config.timeout);
    if (config.timeout < 60_000) throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    return { status: 200, headers: {}, data: {}, config };
  };
  const calls = syncCallsOn(createHttp({ adapter }), 'family');
  for (let tries = 0; tries < 4; tries++) await calls.changesSince(null).catch(() => {});
  expect(waits).toEqual([15_000, 30_000, 60_000, 15_000]);
});
