import { editEntry, endDateAfterMove, isUndated, withoutDoubts } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldErrors } from '../../lib/fieldErrors';
import { useChildren } from '../../store/records';
import { spacing } from '../../theme';
import { Group } from '../form/Group';
import { DateField, TimeField } from '../form/momentFields';
import { Row } from '../form/Row';
import { TextField } from '../form/TextField';
import { ToggleRow } from '../form/ToggleRow';
import { ChildChips } from './ChildChips';
import type { EntryForm } from '../../lib/calendar/entryForm';
import { LinesEditor } from './LinesEditor';

interface EntryEditorProps<T extends EntryForm> {
  value: T;
  onChange: (value: T) => void;
  errors?: FieldErrors<EntryForm>;
  autoFocus?: boolean;
}

/** An entry's fields, for adding, editing and Review. An edit also settles the doubts that it answers. */
export function EntryEditor<T extends EntryForm>({
  value,
  onChange,
  errors = {},
  autoFocus,
}: EntryEditorProps<T>): ReactElement {
  const hasChildren = useChildren().length > 0;
  const edit = (fields: Partial<EntryForm>): void => onChange(editEntry(value, fields as Partial<T>));
  // An undated entry only sits on its day, so choosing that very day answers the doubt too.
  const moveTo = (date: string): void => {
    const moved = editEntry(value, { date, endDate: endDateAfterMove(value, date) } as Partial<T>);
    onChange(withoutDoubts(moved, ({ kind }) => kind === 'no-date'));
  };
  return (
    <View style={styles.form}>
      <Group>
        <TextField
          label="Title"
          placeholder="Such as Sports Day"
          variant={value.title ? 'strong' : 'body'}
          wraps
          value={value.title}
          error={errors.title}
          autoFocus={autoFocus}
          onChangeText={(title) => edit({ title })}
        />
        <TextField
          label="Details"
          placeholder="Optional"
          multiline
          value={value.details}
          error={errors.details}
          onChangeText={(details) => edit({ details })}
        />
      </Group>
      <Group>
        <DateField
          label="Date"
          value={isUndated(value) ? null : value.date}
          suggestion={value.date}
          error={errors.date}
          onChange={moveTo}
        />
        <TimeField
          label="Time"
          value={value.time}
          error={errors.time}
          onChange={(time) => edit({ time })}
          onClear={() => edit({ time: null })}
        />
        <DateField
          label="Last day"
          value={value.endDate}
          min={value.date}
          suggestion={value.date}
          error={errors.endDate}
          onChange={(endDate) => edit({ endDate })}
          onClear={() => edit({ endDate: null })}
        />
      </Group>
      {hasChildren && (
        <Group>
          <Row
            label={value.childIds.length > 0 ? 'For' : 'For everyone, or'}
            value={<ChildChips value={value.childIds} onChange={(childIds) => edit({ childIds })} />}
          />
        </Group>
      )}
      <LinesEditor lines={value.lines} error={errors.lines} onChange={(lines) => edit({ lines })} />
      <Group title="Reminders" hint={isUndated(value) ? 'Reminders start once this has a date.' : undefined}>
        <ToggleRow
          label="The evening before"
          value={value.remindEvening}
          onChange={(remindEvening) => edit({ remindEvening })}
        />
        <ToggleRow
          label="That morning"
          value={value.remindMorning}
          onChange={(remindMorning) => edit({ remindMorning })}
        />
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
