/** The socket on which the server says that something changed, and sends reminders. It carries no records. */
import type { LiveMessage, LiveRequest, Reminder } from '@newsletter/shared';
import { TIMEOUT_MS } from '../../api/http';
import { backoffMs } from '../lane';

interface LiveListener {
  /** The socket came up or went down: news may have been missed, or the token may have expired. */
  onGap(): void;
  onChanged(): void;
  /** Resolves to whether it was shown. */
  onReminder(reminder: Reminder): Promise<boolean>;
}

export class LiveLink {
  private socket: WebSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly listener: LiveListener) {}

  /** Replaces any open socket, since one that slept or changed network can look open and hear nothing. */
  connect(url: string, token: string): void {
    this.close();
    const socket = (this.socket = new WebSocket(url.replace(/^http/, 'ws')));
    const send = (request: LiveRequest): void => socket.send(JSON.stringify(request));
    let isReady = false;
    const retry = (): void => {
      this.close();
      this.timer = setTimeout(() => this.connect(url, token), backoffMs(++this.failures));
      if (isReady) this.listener.onGap();
    };
    this.timer = setTimeout(retry, TIMEOUT_MS);
    socket.onclose = retry;
    socket.onopen = () => send({ type: 'hello', token });
    socket.onmessage = async ({ data }) => {
      const message: LiveMessage = JSON.parse(data);
      if (message.type === 'ready') {
        clearTimeout(this.timer);
        isReady = true;
        this.failures = 0;
        this.listener.onGap();
      } else if (message.type === 'changed') {
        this.listener.onChanged();
      } else if ((await this.listener.onReminder(message.reminder)) && socket === this.socket) {
        send({ type: 'reminder-shown', key: message.reminder.key });
      }
    };
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
