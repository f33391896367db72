import { retryAfterMs } from '../api/errors';
import { type Clock, deviceClock } from './clock';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles with each failure, and varies so that a server coming back is not met by every device at once. */
export const backoffMs = (failures: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - Math.random() / 4);

/** Runs a job one at a time, and again with backoff until it succeeds. */
export class Lane {
  private current: Promise<boolean> | null = null;
  private next: Promise<boolean> | null = null;
  private failures = 0;
  private serverAskedToWait = false;
  private cancelRetry: (() => void) | null = null;
  private stopped = false;

  constructor(
    private readonly job: () => Promise<void>,
    private readonly clock: Clock = deviceClock,
  ) {}

  /** Resolves, to whether it succeeded, after a run that began no earlier than this call. */
  run(): Promise<boolean> {
    if (this.stopped || this.serverAskedToWait) return Promise.resolve(false);
    if (!this.current) return (this.current = this.attempt().finally(() => (this.current = null)));
    return (this.next ??= this.current.then(() => {
      this.next = null;
      return this.run();
    }));
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async attempt(): Promise<boolean> {
    this.cancelRetry?.();
    try {
      await this.job();
      this.failures = 0;
      return true;
    } catch (error) {
      if (!this.stopped) this.retryLater(Math.min(retryAfterMs(error), LONGEST_RETRY_MS));
      return false;
    }
  }

  private retryLater(askedMs: number): void {
    this.serverAskedToWait = askedMs > 0;
    this.cancelRetry = this.clock.after(Math.max(askedMs, backoffMs(++this.failures)), () => {
      this.serverAskedToWait = false;
      void this.run();
    });
  }
}
