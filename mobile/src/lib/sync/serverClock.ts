import type { Clock } from '../clock';
import type { DeviceStorage } from '../storage/types';

/** The device's clock, corrected to the server's, so that a phone set wrong neither always wins nor always loses. */
export class ServerClock {
  private offset = 0;
  private readonly key: string;

  constructor(
    private readonly device: Clock,
    private readonly storage: DeviceStorage,
    scope: string,
  ) {
    this.key = `${scope}clock-offset`;
  }

  now(): number {
    return this.device.now() + this.offset;
  }

  async load(): Promise<void> {
    this.offset = (await this.storage.get<number>(this.key)) ?? 0;
  }

  /** The server read its clock some time between the asking and now, so a slow reply is no reason to move. */
  async correct(serverTime: string, askedAt: number): Promise<void> {
    const server = Date.parse(serverTime);
    const offset = Math.max(server - this.device.now(), Math.min(this.offset, server - askedAt));
    if (offset === this.offset) return;
    this.offset = offset;
    await this.storage.set(this.key, offset);
  }
}
