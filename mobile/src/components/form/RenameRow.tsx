import { type ReactElement, useState } from 'react';
import { useTextForm } from '../../hooks/useTextForm';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Group } from './Group';
import { Row, type RowProps } from './Row';
import { TextField } from './TextField';

type FormOptions<Name extends string> = Parameters<typeof useTextForm<Name>>[0];

interface RenameRowProps<Name extends string> extends FormOptions<Name>, Pick<RowProps, 'label' | 'icon'> {}

/** Shows a name that the server holds, and changes it in a sheet. */
export function RenameRow<Name extends string>({ icon, ...props }: RenameRowProps<Name>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row label={props.label} icon={icon} value={props.initial} onPress={() => setOpen(true)} />
      <Sheet title={props.label} visible={open} onClose={() => setOpen(false)}>
        <RenameForm {...props} send={(name) => props.send(name).then(() => setOpen(false))} />
      </Sheet>
    </>
  );
}

function RenameForm<Name extends string>({ label, ...options }: RenameRowProps<Name>): ReactElement {
  const { field, submit, busy } = useTextForm(options);
  return (
    <>
      <Group>
        <TextField label={label} autoFocus autoCapitalize="words" enterKeyHint="done" {...field} />
      </Group>
      <Button label="Save" busy={busy} onPress={submit} />
    </>
  );
}
