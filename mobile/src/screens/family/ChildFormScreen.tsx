import {
  type Child,
  CHILD_COLORS,
  computedBand,
  correctedBand,
  schoolYearOf,
  shiftDay,
  yearOf,
} from '@newsletter/shared';
import { type ReactElement, useState } from 'react';
import {
  askToConfirm,
  DateField,
  Group,
  IconButton,
  Row,
  Screen,
  Swatches,
  TextField,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToday } from '../../hooks/useToday';
import {
  checkChildForm,
  type ChildForm,
  childFormOf,
  correctionOf,
  withChosenBand,
} from '../../lib/family/childForm';
import { newId } from '../../lib/ids';
import { isEqual } from '../../lib/isEqual';
import type { StackProps } from '../../navigation/routes';
import { currentRecords, deleteChild, saveChild, useSchoolYearStart } from '../../store/records';
import { BandPicker } from './BandPicker';

const COLOR_NAMES = ['Teal', 'Pink', 'Yellow', 'Purple', 'Blue', 'Orange', 'Green', 'Brown'];
const COLOR_OPTIONS = CHILD_COLORS.map((color, index) => ({
  value: color,
  color,
  label: COLOR_NAMES[index] ?? color,
}));
const USUAL_AGE = 6;

function open(childId = ''): { id: string; stored?: Child; form: ChildForm } {
  const records = currentRecords();
  const stored = records.child(childId);
  return { id: stored?.id ?? newId(), stored, form: childFormOf(stored, records.children()) };
}

export function ChildFormScreen({ route }: StackProps<'ChildForm'>): ReactElement {
  const [{ id, stored, form: opened }] = useState(() => open(route.params?.childId));
  const [form, setForm] = useState(opened);
  const [triedToSave, setTriedToSave] = useState(false);
  const today = useToday();
  const startMonth = useSchoolYearStart();
  const leave = useDiscardGuard(!isEqual(form, opened));

  const schoolYear = schoolYearOf(today, startMonth);
  const { fields, errors } = checkChildForm(form, stored, today, schoolYear);
  const shown = triedToSave ? errors : { birthDate: form.birthDate ? errors.birthDate : undefined };
  const birthDate = errors.birthDate ? null : form.birthDate;
  const edit = (change: Partial<ChildForm>): void => setForm((held) => ({ ...held, ...change }));

  const save = (): void => {
    setTriedToSave(true);
    if (!fields) return;
    void saveChild(id, fields);
    leave();
  };
  const remove = async ({ name }: Child): Promise<void> => {
    const message = `${name} comes off every entry and checklist. The entries stay, and those that were only for ${name} show for everyone.`;
    if (!(await askToConfirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true })))
      return;
    void deleteChild(id);
    leave();
  };

  return (
    <Screen
      title={stored ? 'Edit child' : 'Add child'}
      leading="close"
      actions={<IconButton filled icon="checkmark" label="Save" onPress={save} />}
    >
      <Group>
        <TextField
          label="Name"
          placeholder="First name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!stored}
          value={form.name}
          error={shown.name}
          onChangeText={(name) => edit({ name })}
        />
        <DateField
          label="Birth date"
          value={form.birthDate}
          max={shiftDay(today, -1)}
          suggestion={`${yearOf(today) - USUAL_AGE}-01-01`}
          error={shown.birthDate}
          onChange={(birthDate) => edit({ birthDate })}
        />
        <TextField
          label="Class"
          placeholder="Optional, such as Grade 2 or Sunflowers"
          autoCapitalize="words"
          value={form.className}
          error={shown.className}
          onChangeText={(className) => edit({ className })}
        />
      </Group>
      {birthDate && (
        <BandPicker
          computed={computedBand(birthDate, today, startMonth)}
          corrected={correctedBand(
            { birthDate, correction: correctionOf(form, schoolYear) },
            today,
            startMonth,
          )}
          onChange={(band) => setForm(withChosenBand(form, band, schoolYear))}
        />
      )}
      <Group title="Colour">
        <Swatches<string>
          label="Colour"
          value={form.color}
          options={COLOR_OPTIONS}
          onChange={(color) => edit({ color })}
        />
      </Group>
      {stored && (
        <Group>
          <Row
            icon="trash-outline"
            tone="danger"
            label="Delete child"
            trailing={null}
            onPress={() => void remove(stored)}
          />
        </Group>
      )}
    </Screen>
  );
}
