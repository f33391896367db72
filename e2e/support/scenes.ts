/** Families with something on their calendar, set up through the API. */
import { CLASS_NOTE, upload } from './papers.ts';
import { TODAY } from './site.ts';

/** A family whose child Mia needs gym shoes and a water bottle today. */
export async function sportsDay(site, size = 1) {
  const { owner, members } = await site.family(size);
  await owner.patch('/me', { displayName: 'Anna' });
  const mia = await owner.saveChild({ name: 'Mia' });
  const entry = await owner.saveEntry({
    date: TODAY,
    time: '10:30',
    childIds: [mia.id],
    kind: 'announcement',
  });
  const shoes = await owner.saveItem({ entryId: entry.id, childId: mia.id, label: 'gym shoes' });
  const bottle = await owner.saveItem({
    entryId: entry.id,
    childId: mia.id,
    label: 'water bottle',
    position: 1,
  });
  const tickedOnServer = async () =>
    (await owner.changes()).items
      .filter(({ checked }) => checked)
      .map(({ label }) => label)
      .sort();
  return { owner, members, mia, entry, shoes, bottle, tickedOnServer };
}

/** A family of two members and two children, with a busy day and a notice that has been read. */
export async function busyFamily(site) {
  const { owner } = await site.family(2);
  await owner.patch('/me', { displayName: 'Anna' });
  const mia = await owner.saveChild({ name: 'Mia', birthDate: '2018-11-02', className: 'Oak class' });
  const leo = await owner.saveChild({
    name: 'Leopold-Maximilian',
    birthDate: '2022-08-20',
    color: '#F9A825',
  });
  const notice = await owner.scan([upload(CLASS_NOTE)]);
  const trip = await owner.saveEntry({
    title: 'Trip to the Natural History Museum',
    details: 'The coach leaves from the main gate. Back by three.',
    date: TODAY,
    time: '08:45',
    childIds: [mia.id, leo.id],
    noticeId: notice.id,
    kind: 'needs_check',
    doubts: [
      {
        kind: 'weekday-mismatch',
        reason: 'The 10th is a Wednesday.',
        fixes: [{ label: 'Thu 11', date: '2027-03-11' }],
      },
    ],
  });
  for (const { id: childId } of [mia, leo]) {
    await owner.tick(
      (await owner.saveItem({ entryId: trip.id, childId, label: 'packed lunch' })).id,
      childId === mia.id,
    );
    await owner.saveItem({ entryId: trip.id, childId, label: 'raincoat', position: 1 });
  }
  await owner.saveEntry({ title: 'Dentist', date: TODAY, time: '16:30', childIds: [mia.id] });
  await owner.saveEntry({ title: 'Sports Day', date: '2027-03-11', kind: 'announcement' });
  await owner.saveEntry({
    title: 'Spring break',
    date: '2027-03-22',
    endDate: '2027-03-26',
    kind: 'announcement',
  });
  return owner;
}
