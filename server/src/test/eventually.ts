import { setTimeout as sleep } from 'node:timers/promises';

/** Tries `check` until it returns something truthy without throwing. Timed apart from `Date`, which tests set. */
export async function eventually(check, timeoutMs = 40_000) {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    let failure = new Error(`Never came true: ${check}`);
    try {
      const result = await check();
      if (result) return result;
    } catch (error) {
      failure = error;
    }
    if (performance.now() > deadline) throw failure;
    await sleep(25);
  }
}
