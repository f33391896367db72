import { logFailure } from './errors.ts';

export interface Job {
  /** Looks for work now, without waiting out the interval. */
  wake(): void;
  stop(): Promise<void>;
}

/** Runs `step` one call at a time: again at once while it reports having found work, or else after the interval. */
export function repeat(
  doing: string,
  intervalMs: number,
  step: (stopped: AbortSignal) => Promise<boolean>,
): Job {
  const stopping = new AbortController();
  let isWoken = false;
  let endPause = (): void => {};

  const loop = async (): Promise<void> => {
    let wasFailing = false;
    while (!stopping.signal.aborted) {
      isWoken = false;
      let foundWork = false;
      try {
        foundWork = await step(stopping.signal);
        wasFailing = false;
      } catch (error) {
        if (!wasFailing) logFailure(doing, error);
        wasFailing = true;
      }
      if (foundWork || isWoken) continue;
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, intervalMs);
        endPause = () => resolve(clearTimeout(timer));
      });
    }
  };
  const ended = loop();

  const wake = (): void => {
    isWoken = true;
    endPause();
  };
  return {
    wake,
    stop() {
      stopping.abort();
      wake();
      return ended;
    },
  };
}
