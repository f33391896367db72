import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.ts';

/** A real SMTP server on loopback. Set `refuseWith` to an SMTP code to have it turn recipients away. */
export async function startMailbox() {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onRcptTo(_address, _session, done) {
      if (!mailbox.refuseWith) return done();
      mailbox.refusals++;
      done(Object.assign(new Error('Not now'), { responseCode: mailbox.refuseWith }));
    },
    async onData(stream, session, done) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const to = (email) => mails.filter(({ recipients }) => recipients.includes(email));
  const isCode = ({ subject }) => subject.startsWith('Your sign-in code');
  const mailbox = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    refuseWith: null,
    refusals: 0,
    to,
    /** Waits for a sign-in code, and takes its mail out of the box. */
    async takeCode(email) {
      const mail = await eventually(() => to(email).findLast(isCode));
      mails.splice(mails.indexOf(mail), 1);
      return /\d{6}/.exec(mail.text)[0];
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
