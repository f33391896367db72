import { DEFAULT_PREFERENCES, shiftDay } from '@newsletter/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as uuid } from 'uuid';
import { phone } from '../../test/fakeNotifications';
import { entryDraft, fakeServer, lines } from '../../test/fakeServer';
import { deleteEntry, saveEntry, tickItem } from '../sync/edits';
import { PhonePush } from './phonePush';
import { ReminderScheduler } from './scheduler';

jest.mock('expo-notifications', () => jest.requireActual('../../test/fakeNotifications'));

const at = (wallClock: string) => new Date(`2027-03-${wallClock}`).getTime();
const armedKeys = () => [...phone.scheduled.keys()].sort();
const [sports, dentist] = [uuid(), uuid()];

beforeEach(async () => {
  jest.useFakeTimers({ now: at('10T12:00') });
  phone.reset();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

async function setUp() {
  const { engine, view, setOnline } = await fakeServer().device();
  setOnline(false);
  await saveEntry(engine, sports, entryDraft({ time: '09:00' }), lines('gym shoes', 'hat'));
  const launch = () => {
    const report = jest.fn();
    const push = new PhonePush(() => view, report);
    const scheduler = new ReminderScheduler(push);
    const update = async () => {
      await scheduler.follow(view.entriesFrom('2027-03-01'), DEFAULT_PREFERENCES, new Date());
      await push.rearm();
    };
    return { push, update, reported: () => report.mock.lastCall[0].map(({ day, slot }) => `${day}/${slot}`) };
  };
  return { engine, view, launch, ...launch() };
}

it('arms one notification for each evening and morning, naming the entries and what is unticked', async () => {
  const { engine, view, update, reported } = await setUp();
  await saveEntry(engine, dentist, entryDraft({ title: 'Dentist', time: '15:00' }));
  await update();
  await tickItem(engine, view.itemsOf(sports)[0].id, true);
  await update();
  expect([...phone.scheduled.values()]).toMatchObject([
    {
      content: {
        title: 'Tomorrow: Sports Day and 1 more',
        body: '09:00 Sports Day. To pack: hat\n15:00 Dentist',
      },
      trigger: { date: at('11T20:00') },
    },
    { content: { title: 'Today: Sports Day and 1 more' }, trigger: { date: at('12T07:00') } },
  ]);
  expect(reported()).toEqual(['2027-03-12/evening', '2027-03-12/morning']);
});

it('arms the soonest 60, and touches only those that a change affects', async () => {
  const { engine, view, update, reported } = await setUp();
  for (let days = 40; days > 0; days--)
    await saveEntry(engine, uuid(), entryDraft({ date: shiftDay('2027-03-12', days) }));
  await update();
  expect([armedKeys().length, armedKeys().at(-1)]).toEqual([60, '2027-04-10/morning']);
  expect(reported()).toEqual(armedKeys());
  phone.posts = 0;
  await tickItem(engine, view.itemsOf(sports)[0].id, true);
  await update();
  expect(phone.posts).toBe(2);
});

it('withdraws a deleted entry’s, even those armed before a restart', async () => {
  const { engine, update, launch } = await setUp();
  await update();
  await deleteEntry(engine, sports);
  const restarted = launch();
  await restarted.update();
  expect([armedKeys(), restarted.reported()]).toEqual([[], []]);
});

it('reports nothing without permission, so that the server steps in', async () => {
  const { push, update, reported } = await setUp();
  await update();
  phone.permission = { granted: false, canAskAgain: false };
  await update();
  expect([await push.permissionStatus(), armedKeys(), reported()]).toEqual(['denied', [], []]);
});

it('reports only what the system accepted, and tries the rest again', async () => {
  const { update, reported } = await setUp();
  phone.failAfter = 1;
  await update();
  expect(reported()).toEqual(['2027-03-12/evening']);
  phone.failAfter = Infinity;
  await jest.advanceTimersByTimeAsync(30_000);
  expect(reported()).toEqual(['2027-03-12/evening', '2027-03-12/morning']);
});

it('neither withdraws nor disowns a reminder that is just due, which Android may deliver late', async () => {
  const { update, launch } = await setUp();
  await update();
  jest.setSystemTime(at('11T20:02'));
  const restarted = launch();
  await restarted.update();
  expect(armedKeys()).toEqual(['2027-03-12/evening', '2027-03-12/morning']);
  expect(restarted.reported()).toEqual(armedKeys());
  jest.setSystemTime(at('11T22:00'));
  await restarted.update();
  expect(restarted.reported()).toEqual(['2027-03-12/morning']);
});
