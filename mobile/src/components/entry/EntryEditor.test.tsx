import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { MomentPicker } from '../form/MomentPicker';
import { blankEntryForm, entryFormErrors } from '../../lib/calendar/entryForm';
import { EntryEditor } from './EntryEditor';

jest.mock('../../store/records', () => ({
  useChildren: () => [{ id: 'mia', name: 'Mia', color: '#00897B' }],
}));
jest.mock('../Icon', () => ({ Icon: () => null }));

function editing(fields) {
  const onChange = jest.fn();
  function Form() {
    const [draft, setDraft] = useState({ ...blankEntryForm('2027-03-12'), title: 'Trip', ...fields });
    return <EntryEditor value={draft} onChange={onChange.mockImplementation(setDraft)} />;
  }
  render(<Form />);
  return () => onChange.mock.lastCall[0];
}

const chooseDate = (date: string) => fireEvent(screen.UNSAFE_getAllByType(MomentPicker)[0], 'change', date);

test('moving a range keeps its length', () => {
  const draft = editing({ endDate: '2027-03-14' });
  chooseDate('2027-03-30');
  expect(draft()).toMatchObject({ date: '2027-03-30', endDate: '2027-04-01' });
});

test('an edit settles the doubt that it answers, and no other', () => {
  const doubts = [
    { kind: 'no-date', reason: 'No date', fixes: [] },
    { kind: 'unmatched', reason: 'For Grade 6' },
  ];
  const draft = editing({ kind: 'needs_check', doubts });
  chooseDate('2027-03-15');
  expect(draft()).toMatchObject({ kind: 'needs_check', doubts: [doubts[1]] });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Mia' }));
  expect(draft()).toMatchObject({ kind: 'announcement', doubts: [], childIds: ['mia'] });
});

test('an undated entry shows no date, and can be given the day that it sits on', () => {
  const draft = editing({ kind: 'needs_check', doubts: [{ kind: 'no-date', reason: 'No date', fixes: [] }] });
  expect(screen.getByRole('button', { name: 'Date, Choose' })).toBeOnTheScreen();
  chooseDate('2027-03-12');
  expect(draft()).toMatchObject({ kind: 'announcement', date: '2027-03-12', doubts: [] });
});

test('a typed item is kept without a second tap, and a reworded one remembers what it was', () => {
  const draft = editing({ lines: [{ label: 'hat', was: 'hat' }] });
  fireEvent.changeText(screen.getByLabelText('Item 1'), 'sun hat');
  fireEvent.press(screen.getByRole('button', { name: 'Add item' }));
  fireEvent.changeText(screen.getByLabelText('Item 2'), 'water');
  expect(draft().lines).toEqual([
    { label: 'sun hat', was: 'hat' },
    { label: 'water', was: null },
  ]);
});

test('each fault is named for its field, and a blank line is none', () => {
  const draft = { ...blankEntryForm('2027-03-12'), lines: [{ label: ' ', was: null }] };
  expect(entryFormErrors({ ...draft, title: 'Trip' })).toEqual({});
  expect(
    entryFormErrors({ ...draft, endDate: '2027-03-11', lines: [{ label: 'x'.repeat(121), was: null }] }),
  ).toEqual({
    title: 'Enter a title.',
    endDate: 'The last day cannot come before the first.',
    lines: 'Use at most 120 characters for the item.',
  });
});
