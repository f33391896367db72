import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterMongo,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { database } from '../database/connection.ts';
import { Refusal } from '../lib/errors.ts';
import { digestOf } from '../lib/secrets.ts';
import { RATES } from '../limits.ts';
import { RateCounts } from '../models/RateCount.ts';

type Rate = keyof typeof RATES;

/** Counted in MongoDB, so that a limit holds across restarts and server processes. */
const limiterFor = (rate: Rate): RateLimiterMongo =>
  new RateLimiterMongo({
    ...RATES[rate],
    keyPrefix: rate,
    storeClient: database(),
    tableName: RateCounts.collection.name,
    disableIndexesCreation: true,
  });

async function consume(
  limiter: RateLimiterAbstract,
  key: string,
  problem: string,
  status: number,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) throw outcome;
    const wait = formatDistanceStrict(0, Math.max(outcome.msBeforeNext, 1000), { roundingMethod: 'ceil' });
    throw new Refusal(status, 'too-many', `${problem} Try again in ${wait}.`, {
      retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000),
    });
  }
}

/** Counts one use by `who`, and refuses it past the rate. `status` is 503 on the routes that devices queue. */
export const spend = (rate: Rate, who: string, problem: string, status = 429): Promise<void> =>
  consume(limiterFor(rate), digestOf(who), problem, status);

export async function refund(rate: Rate, who: string): Promise<void> {
  await limiterFor(rate).reward(digestOf(who));
}

// This one only stops a runaway client, so each process counts for itself and spares every call a query.
const calls = new RateLimiterMemory(RATES.callsPerUser);

export const countCall = (userId: string): Promise<void> =>
  consume(calls, userId, 'This account is making too many calls.', 503);
