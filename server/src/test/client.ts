/** People who use a server through its real routes. */
import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { WebSocket } from 'ws';
import { eventually } from './eventually.ts';

export const stamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();
export const newEmail = () => `parent-${randomUUID().slice(0, 8)}@example.org`;

/** A page for the stand-in reader. */
export const scriptedPage = (script = {}, name = 'page.jpg') => ({
  name,
  bytes: Buffer.from(JSON.stringify(script)),
});

async function accepted(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

class Client {
  token;
  user;
  /** Each client calls from an address of its own, as a proxy would report it. */
  address = `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;

  /** `server.url` is read on each call, so a client follows a restarted server. */
  constructor(server) {
    this.server = server;
  }

  /** The same person and session, on another server. */
  at(server) {
    return Object.assign(new Client(server), { token: this.token, user: this.user });
  }

  call(method, path, body) {
    const call = supertest(this.server.url)[method](path).set('X-Forwarded-For', this.address);
    if (this.token) call.set('Authorization', `Bearer ${this.token}`);
    return body === undefined ? call : call.send(body);
  }

  get = (path) => this.call('get', path);
  post = (path, body) => this.call('post', path, body);
  put = (path, body) => this.call('put', path, body);
  patch = (path, body) => this.call('patch', path, body);
  delete = (path, body) => this.call('delete', path, body);

  async signIn(email = newEmail()) {
    await accepted(this.post('/auth/request-code', { email }));
    const code = await this.server.mailbox.takeCode(email);
    return Object.assign(this, await accepted(this.post('/auth/verify', { email, code })));
  }

  saveChild({ id = randomUUID(), ...fields } = {}) {
    const birthDate = `${new Date().getFullYear() - 7}-05-01`;
    return accepted(this.put(`/children/${id}`, { name: 'Mia', birthDate, ...fields, updatedAt: stamp() }));
  }

  saveEntry({ id = randomUUID(), ...fields } = {}) {
    const body = { title: 'Sports Day', date: '2027-03-12', ...fields, updatedAt: stamp(1000) };
    return accepted(this.put(`/entries/${id}`, body));
  }

  saveItem({ id = randomUUID(), ...fields }) {
    return accepted(this.put(`/items/${id}`, { label: 'gym shoes', ...fields, updatedAt: stamp() }));
  }

  tick(id, checked = true, updatedAt = stamp()) {
    return accepted(this.patch(`/items/${id}`, { checked, updatedAt }));
  }

  changes(since) {
    return accepted(this.get('/changes').query(since ? { since } : {}));
  }

  upload(files = [scriptedPage()], fields = {}) {
    const call = this.post('/notices').field({
      id: randomUUID(),
      scannedOn: '2027-03-01',
      locale: 'en-GB',
      ...fields,
    });
    for (const { name, bytes } of files) call.attach('pages', bytes, name);
    return call;
  }

  /** Waits until the notice's status is one of these. */
  noticeOnce(id, ...statuses) {
    return eventually(async () => {
      const notice = await accepted(this.get(`/notices/${id}`));
      return statuses.includes(notice.status) && notice;
    }, 90_000);
  }

  async scan(files, fields) {
    return this.noticeOnce((await accepted(this.upload(files, fields))).id, 'ready', 'failed');
  }

  /** An open app, once the server has greeted it or closed its socket. */
  async openApp({ showsReminders = true } = {}) {
    const socket = new WebSocket(`${this.server.url.replace('http', 'ws')}/live`);
    const closed = new Promise((resolve) => socket.on('close', resolve));
    const app = { socket, closed, nudges: 0, reminders: [] };
    /** How many nudges the server has sent it by now. */
    app.nudgesSent = async () => {
      socket.ping();
      await once(socket, 'pong');
      return app.nudges;
    };
    socket.on('error', () => {});
    socket.on('message', (data) => {
      const { type, reminder } = JSON.parse(data);
      if (type === 'changed') app.nudges++;
      if (type !== 'reminder') return;
      app.reminders.push(reminder);
      if (showsReminders) socket.send(JSON.stringify({ type: 'reminder-shown', key: reminder.key }));
    });
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'hello', token: this.token ?? '' }));
    await Promise.race([once(socket, 'message'), closed]);
    return app;
  }
}

/** `server` is anything with a `url` and a `mailbox`. */
export const peopleOf = (server) => ({
  stranger: () => new Client(server),
  signIn: (email) => new Client(server).signIn(email),
  /** Resolves once the server has told open apps of every commit so far, which it does in order. */
  async announced() {
    const user = await new Client(server).signIn();
    const app = await user.openApp();
    await accepted(user.post('/family', { name: 'Marker' }));
    await eventually(() => app.nudges > 0);
    app.socket.close();
  },
  /** A family of `size` signed-in members; the first owns it. */
  async family(size = 1) {
    const members = await Promise.all(Array.from({ length: size }, () => new Client(server).signIn()));
    const [owner, ...others] = members;
    let family = await accepted(owner.post('/family', { name: 'Test' }));
    for (const other of others)
      family = await accepted(other.post('/family/join', { code: family.inviteCode }));
    return { family, owner, members };
  },
});

/** The body of a confirmation with this many new entries, each with one item. */
export function confirmationOf(noticeId, count, fields = {}) {
  const updatedAt = stamp();
  const entries = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    noticeId,
    kind: 'announcement',
    title: `Event ${index + 1}`,
    date: '2027-03-12',
    updatedAt,
    ...fields,
  }));
  const items = entries.map(({ id }) => ({
    id: randomUUID(),
    entryId: id,
    label: 'water bottle',
    updatedAt,
  }));
  return { entries, items, updatedAt };
}
