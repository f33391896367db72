import { v4 as uuid } from 'uuid';
import { entryDraft, fakeServer, httpError, lines, networkError, settle, START } from '../../test/fakeServer';
import { deleteEntry, saveEntry, tickItem } from './edits';

async function family(options = {}) {
  const server = fakeServer();
  const [ana, ben] = [await server.device(options), await server.device()];
  const entryId = uuid();
  await saveEntry(ben.engine, entryId, entryDraft(), lines('gym shoes', 'hat'));
  await ben.engine.sync();
  await ana.engine.sync();
  const [shoes, hat] = ana.view.itemsOf(entryId).map(({ id }) => id);
  const onServer = (id) => server.ledger.items.get(id);
  return { server, ana, ben, entryId, shoes, hat, onServer };
}

const queued = (device) => device.disk.keysUnder('family/queue/');

describe('a tick', () => {
  it('shows before the call returns, and is stored before it is sent', async () => {
    const { ana, shoes, onServer } = await family();
    let queuedWhenSent;
    ana.link.beforeSend = async () => void (queuedWhenSent = queued(ana).length);
    void tickItem(ana.engine, shoes, true);
    expect(ana.view.item(shoes)).toMatchObject({ checked: true, checkedBy: ana.userId });
    await settle();
    expect(queuedWhenSent).toBe(1);
    expect(onServer(shoes).checked).toBe(true);
    expect(queued(ana)).toEqual([]);
  });

  it('survives a restart offline and arrives later', async () => {
    const { ana, ben, shoes } = await family();
    ana.setOnline(false);
    await tickItem(ana.engine, shoes, true);
    await settle();
    expect(ana.engine.status).toMatchObject({ online: false, unsent: 1, delayed: true });
    ana.engine.close();

    const again = await ana.another();
    expect(again.view.item(shoes).checked).toBe(true);
    await again.engine.sync();
    await ben.engine.sync();
    expect(ben.view.item(shoes).checked).toBe(true);
  });

  it('is not undone by a pull that began before the server had it', async () => {
    const { ana, ben, entryId, shoes } = await family();
    await saveEntry(ben.engine, entryId, entryDraft(), [{ label: 'trainers', was: 'gym shoes' }]);
    await settle();
    const releaseOldPull = ana.hold('afterPull');
    void ana.engine.pull();
    await settle();
    await tickItem(ana.engine, shoes, true);
    await settle();
    ana.setOnline(false);
    await releaseOldPull();
    expect(ana.view.item(shoes)).toMatchObject({ label: 'trainers', checked: true });
    expect((await ana.another()).view.item(shoes).checked).toBe(true);
  });

  it('does not wait behind a slow pull', async () => {
    const { ana, shoes, onServer } = await family();
    ana.hold('beforePull');
    void ana.engine.pull();
    await tickItem(ana.engine, shoes, true);
    await settle();
    expect(onServer(shoes).checked).toBe(true);
  });

  it('leaves every other record the same object, so that nothing else redraws', async () => {
    const { ana, entryId, shoes, hat } = await family();
    const before = [ana.view.item(hat), ana.view.entry(entryId), ana.view.entriesFrom('2027-03-01')];
    await tickItem(ana.engine, shoes, true);
    await settle();
    const after = [ana.view.item(hat), ana.view.entry(entryId), ana.view.entriesFrom('2027-03-01')];
    after.forEach((record, at) => expect(record).toBe(before[at]));
  });

  it('rewrites one of the copy’s 256 shards', async () => {
    const { ana, ben, shoes } = await family();
    ben.setOnline(false);
    for (let count = 0; count < 300; count++) await saveEntry(ben.engine, uuid(), entryDraft(), lines('a'));
    ben.setOnline(true);
    await ben.engine.sync();
    await ana.engine.sync();
    const before = new Map(ana.disk.values);
    await tickItem(ana.engine, shoes, true);
    await settle();
    const rewritten = [...ana.disk.values]
      .filter(([key, text]) => before.get(key) !== text)
      .map(([key]) => key);
    expect(before.size).toBeGreaterThan(200);
    expect(rewritten.sort()).toEqual([`family/copy/${shoes.slice(-2)}`, 'family/copy/head']);
  });

  it.each([-3_600_000, 3_600_000])(
    'is stamped by the server’s clock on a device %d ms off, also after a restart',
    async (skew) => {
      const { ana, shoes } = await family({ skew });
      const again = await ana.another();
      await tickItem(again.engine, shoes, true);
      expect(again.view.item(shoes).checkedAt).toBe(new Date(START).toISOString());
    },
  );
});

describe('the queue', () => {
  it('keeps its order, and waits longer after each failure', async () => {
    const { server, ana, shoes, hat } = await family();
    ana.link.beforeSend = () => Promise.reject(httpError(500));
    await tickItem(ana.engine, shoes, true);
    await settle();
    const waits = [];
    for (let tries = 0; tries < 8; tries++) {
      waits.push([...ana.timers][0].ms);
      await ana.runTimers();
    }
    expect(waits.slice(0, 5)).toEqual(waits.slice(0, 5).sort((a, b) => a - b));
    expect(Math.max(...waits)).toBeLessThanOrEqual(30_000);

    server.now -= 60_000;
    await tickItem(ana.engine, hat, true);
    const again = await ana.another();
    const sent = [];
    again.link.beforeSend = async ({ id }) => void sent.push(id);
    await again.engine.sync();
    expect(sent).toEqual([shoes, hat]);
  });

  it('sends a change whose reply was lost again under the same key', async () => {
    const { server, ana, shoes } = await family();
    server.keys.length = 0;
    ana.link.afterSend = () => Promise.reject(networkError());
    await tickItem(ana.engine, shoes, true);
    await settle();
    await (await ana.another()).engine.sync();
    expect(server.keys).toEqual([server.keys[0], server.keys[0]]);
  });

  it.each([
    ['a timeout', httpError(408)],
    ['throttling', httpError(429)],
    ['a server fault', httpError(503)],
    ['a 401', httpError(401)],
    ['a Wi-Fi sign-in page', httpError(403, '<html>Log in</html>')],
  ])('keeps a change after %s', async (_, error) => {
    const { ana, shoes, onServer } = await family();
    ana.link.beforeSend = () => Promise.reject(error);
    await tickItem(ana.engine, shoes, true);
    await settle();
    expect(ana.engine.status).toMatchObject({ unsent: 1, delayed: true, refusals: [] });
    ana.setOnline(true);
    await ana.runTimers();
    expect(onServer(shoes).checked).toBe(true);
    expect(ana.engine.status).toMatchObject({ unsent: 0, delayed: false, online: true });
  });

  it('waits as long as the server asks', async () => {
    const { ana, shoes, hat, onServer } = await family();
    ana.link.beforeSend = () => Promise.reject(httpError(503, undefined, { 'retry-after': '7' }));
    await tickItem(ana.engine, shoes, true);
    await settle();
    ana.setOnline(true);
    await tickItem(ana.engine, hat, true);
    await settle();
    expect([onServer(shoes).checked, [...ana.timers][0].ms]).toEqual([false, 7000]);
    await ana.runTimers();
    expect(onServer(hat).checked).toBe(true);
  });

  it('rolls a refused action back, says why once, and carries on', async () => {
    const { ana, shoes, onServer } = await family();
    const refusal = httpError(422, { error: { code: 'limit', message: 'That is too many.' } });
    ana.link.beforeSend = async ({ type }) => (type === 'tick' ? undefined : Promise.reject(refusal));
    const id = uuid();
    void saveEntry(ana.engine, id, entryDraft({ title: 'Picnic' }), lines('rug', 'cups'));
    void tickItem(ana.engine, shoes, true);
    expect(ana.view.itemsOf(id)).toHaveLength(2);
    await settle();
    expect([ana.view.entry(id), ana.view.itemsOf(id), onServer(shoes).checked]).toEqual([
      undefined,
      [],
      true,
    ]);

    const { engine } = await ana.another();
    expect(engine.status.refusals).toMatchObject([
      { action: 'Saving “Picnic”', reason: 'That is too many.' },
    ]);
    await engine.dismissRefusal(engine.status.refusals[0].id);
    expect((await ana.another()).engine.status.refusals).toEqual([]);
  });

  it('takes a 404 on a deletion as no news', async () => {
    const { ana, entryId } = await family();
    ana.link.beforeSend = () => Promise.reject(httpError(404));
    await deleteEntry(ana.engine, entryId);
    await settle();
    expect(ana.engine.status).toMatchObject({ unsent: 0, refusals: [] });
  });

  it('stores an entry and its items in one write', async () => {
    const { ana } = await family();
    ana.setOnline(false);
    await saveEntry(ana.engine, uuid(), entryDraft(), lines('a', 'b', 'c'));
    expect(queued(ana)).toHaveLength(1);
  });

  it('stores nothing more once closed', async () => {
    const { ana, shoes } = await family();
    const release = ana.hold('afterPull');
    await tickItem(ana.engine, shoes, true);
    await settle();
    ana.engine.close();
    ana.disk.values.clear();
    await release();
    expect([...ana.disk.values]).toEqual([]);
  });
});

describe('a full device', () => {
  it('says so, and still sends the tick', async () => {
    const { ana, shoes, onServer } = await family();
    ana.disk.full = true;
    await tickItem(ana.engine, shoes, true);
    expect(ana.engine.status.storageFailed).toBe(true);
    await settle();
    expect(onServer(shoes).checked).toBe(true);

    ana.disk.full = false;
    await ana.runTimers();
    expect((await ana.another()).view.item(shoes).checked).toBe(true);
  });

  it('stores the tick once there is room, even offline', async () => {
    const { ana, shoes } = await family();
    ana.setOnline(false);
    ana.disk.full = true;
    await tickItem(ana.engine, shoes, true);
    await settle();
    ana.disk.full = false;
    await ana.runTimers();
    expect((await ana.another()).view.item(shoes).checked).toBe(true);
  });
});

describe('two tabs', () => {
  it('keep and show each other’s changes, and either sends both', async () => {
    const { ana, shoes, hat, onServer } = await family();
    const tab = await ana.another();
    for (const each of [ana, tab]) each.setOnline(false);
    await Promise.all([tickItem(ana.engine, shoes, true), tickItem(tab.engine, hat, true)]);
    await tab.engine.rereadQueue();
    expect(tab.view.item(shoes).checked).toBe(true);
    ana.engine.close();
    tab.setOnline(true);
    await tab.engine.sync();
    expect([onServer(shoes).checked, onServer(hat).checked, queued(tab)]).toEqual([true, true, []]);
  });

  it('do not lose sight of a tick that the other has sent and cleared', async () => {
    const { ana, shoes } = await family();
    const tab = await ana.another();
    tab.setOnline(false);
    await tickItem(tab.engine, shoes, true);
    await ana.engine.sync();
    await tab.engine.rereadQueue();
    expect([tab.view.item(shoes).checked, tab.engine.status.unsent]).toEqual([true, 0]);
  });

  it('never store a cursor ahead of the records', async () => {
    const { ana, ben, shoes, hat } = await family();
    const slowTab = await ana.another();
    await tickItem(ben.engine, shoes, true);
    await settle();
    const releaseStalePage = slowTab.hold('afterPull');
    void slowTab.engine.pull();
    await settle();
    await tickItem(ben.engine, shoes, false);
    await settle();
    await ana.engine.pull();
    await releaseStalePage();
    await tickItem(ben.engine, hat, true);
    await settle();
    await ana.engine.pull();

    const fresh = await ana.another();
    await fresh.engine.sync();
    expect([fresh.view.item(shoes).checked, fresh.view.item(hat).checked]).toEqual([false, true]);
  });
});
