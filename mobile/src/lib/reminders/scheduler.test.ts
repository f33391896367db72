import { DEFAULT_PREFERENCES } from '@newsletter/shared';
import { entryDraft } from '../../test/fakeServer';
import { MemoryPush } from './memoryPush';
import { ReminderScheduler } from './scheduler';

jest.mock('../ids', () => ({ newId: () => `token-${Math.random()}` }));

const at = (wallClock: string) => new Date(`2027-03-${wallClock}`);
const entry = (fields = {}) => ({ ...entryDraft({ time: '09:00', ...fields }), id: 'sports' });

function setUp() {
  const push = new MemoryPush(async () => 'granted');
  const scheduler = new ReminderScheduler(push);
  return {
    push,
    follow: (entries, now = '10T12:00', times = {}) =>
      scheduler.follow(entries, { ...DEFAULT_PREFERENCES, ...times }, at(now)),
    times: () => push.scheduled().map(({ when }) => when),
  };
}

it('schedules the evening before and the morning of, and each fires once', async () => {
  const { push, follow, times } = setUp();
  await follow([entry()]);
  expect(times()).toEqual([at('11T20:00'), at('12T07:00')]);
  expect(push.fire(at('11T19:59'))).toEqual([]);
  expect(push.fire(at('11T20:00'))).toMatchObject([{ entry: { title: 'Sports Day' } }]);
  expect(push.fire(at('11T20:01'))).toEqual([]);
});

it('skips a reminder whose time has passed', async () => {
  const { follow, times } = setUp();
  await follow([entry()], '11T21:00');
  expect(times()).toEqual([at('12T07:00')]);
});

it('reschedules an edited entry, and cancels a deleted one', async () => {
  const { follow, times } = setUp();
  await follow([entry()]);
  await follow([entry({ date: '2027-03-20', remindMorning: false })]);
  expect(times()).toEqual([at('19T20:00')]);
  await follow([]);
  expect(times()).toEqual([]);
});

it('moves every reminder when the member’s times change', async () => {
  const { follow, times } = setUp();
  const entries = [entry()];
  await follow(entries);
  await follow(entries, '10T12:00', { eveningTime: '18:30' });
  expect(times()).toEqual([at('11T18:30'), at('12T07:00')]);
});

it('has none for an entry without a date or a child that it fits', async () => {
  const { follow, times } = setUp();
  for (const doubt of [{ kind: 'unmatched' }, { kind: 'no-date', fixes: [] }]) {
    await follow([entry({ kind: 'needs_check', doubts: [{ ...doubt, reason: '' }] })]);
    expect(times()).toEqual([]);
  }
});

it('keeps one token for the install', async () => {
  expect(await setUp().push.getToken()).toBe(await setUp().push.getToken());
});
