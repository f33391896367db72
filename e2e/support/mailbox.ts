import { once } from 'node:events';
import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function openMailbox() {
  const received: { to: string; subject: string; text: string }[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        received.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        done();
      }, done);
    },
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const to = (address: string) => received.filter((mail) => mail.to === address);

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to,
    /** Waits for a sign-in code and takes its mail out of the box. */
    async takeCode(address: string) {
      const find = () => to(address).findLast(({ text }) => /\b\d{6}\b/.test(text));
      await expect.poll(find, { intervals: [20] }).toBeDefined();
      const [mail] = received.splice(received.indexOf(find()), 1);
      return /\b\d{6}\b/.exec(mail.text)[0];
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
