import { linesOf } from '@newsletter/shared';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { hideToast, IconButton, Screen, showToast } from '../../components';
import { EntryEditor } from '../../components/entry';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToday } from '../../hooks/useToday';
import { blankEntryForm, type EntryForm, entryFormErrors } from '../../lib/calendar/entryForm';
import { newId } from '../../lib/ids';
import { isEqual } from '../../lib/isEqual';
import { openTab } from '../../navigation/navigationRef';
import type { StackProps } from '../../navigation/routes';
import { currentRecords, saveEntry } from '../../store/records';
import { EntryGone } from './EntryGone';

function storedForm(id: string): EntryForm | undefined {
  const records = currentRecords();
  const entry = records.entry(id);
  return entry && { ...entry, lines: linesOf(records.itemsOf(id)) };
}

/** Only the fields that the parent changed, so that what another member changed meanwhile stays. */
const changesIn = (draft: EntryForm, opened: EntryForm): Partial<EntryForm> =>
  Object.fromEntries(
    Object.entries(draft).filter(([field, value]) => !isEqual(value, opened[field as keyof EntryForm])),
  );

export function EntryFormScreen({ route }: StackProps<'EntryForm'>): ReactElement {
  const { entryId, day } = route.params ?? {};
  const today = useToday();
  const [id] = useState(() => entryId ?? newId());
  const [opened] = useState(() => (entryId ? storedForm(entryId) : blankEntryForm(day ?? today)));
  return opened ? <OpenForm id={id} opened={opened} isNew={!entryId} /> : <EntryGone />;
}

function OpenForm({ id, opened, isNew }: { id: string; opened: EntryForm; isNew: boolean }): ReactElement {
  const [draft, setDraft] = useState(opened);
  const [triedToSave, setTriedToSave] = useState(false);
  const changes = changesIn(draft, opened);
  const edited = Object.keys(changes).length > 0;
  const leave = useDiscardGuard(edited);
  // The warning that it was not saved leaves with the form.
  useEffect(() => (triedToSave ? hideToast : undefined), [triedToSave]);

  const save = (): void => {
    const [problem] = Object.values(entryFormErrors(draft));
    setTriedToSave(true);
    // The field at fault may be under the keyboard, or have scrolled out of sight.
    Keyboard.dismiss();
    if (problem) return showToast({ message: 'Not saved yet: see the field marked in red.' });
    const merged = { ...(storedForm(id) ?? opened), ...changes };
    const { lines, ...fields } = Object.keys(entryFormErrors(merged)).length === 0 ? merged : draft;
    if (edited) void saveEntry(id, fields, lines);
    leave(isNew ? () => openTab('Calendar', { day: draft.date }) : undefined);
  };

  return (
    <Screen
      title={isNew ? 'Add entry' : 'Edit entry'}
      leading="close"
      actions={<IconButton filled icon="checkmark" label="Save" onPress={save} />}
    >
      <EntryEditor
        value={draft}
        onChange={setDraft}
        errors={triedToSave ? entryFormErrors(draft) : undefined}
        autoFocus={isNew}
      />
    </Screen>
  );
}
