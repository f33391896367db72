import { profileSchema } from '@newsletter/shared';
import type { ReactElement } from 'react';
import { Group, Row, Screen } from '../../components';
import { RenameRow } from '../../components/form/RenameRow';
import { updateProfile, useSession } from '../../store/session';
import { AccountActions } from './AccountActions';
import { LookSettings } from './LookSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen(): ReactElement {
  const user = useSession((session) => session.user);
  return (
    <Screen title="Settings">
      <ReminderSettings />
      <LookSettings />
      <Group title="Account">
        <RenameRow
          icon="person-outline"
          label="Your name"
          schema={profileSchema}
          name="displayName"
          initial={user?.displayName}
          send={(displayName) => updateProfile({ displayName })}
        />
        <Row icon="at-outline" label="E-mail" value={user?.email} />
      </Group>
      <AccountActions />
    </Screen>
  );
}
