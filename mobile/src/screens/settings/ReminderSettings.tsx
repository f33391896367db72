import type { ReactElement } from 'react';
import { Banner, Button, Group, Row, TimeField, ToggleRow } from '../../components';
import { toastError } from '../../hooks/useServerCall';
import { useNotificationPermission } from '../../lib/reminders/permission';
import { setPreferences, usePreferences } from '../../store/preferences';

const STATUS_LABELS = { granted: 'Allowed', denied: 'Blocked', unavailable: 'Not available' };

export function ReminderSettings(): ReactElement {
  const { eveningTime, morningTime, emailReminders } = usePreferences();
  const { status, request, openSettings } = useNotificationPermission();
  const permission =
    status === 'undetermined' ? (
      <Button
        compact
        variant="plain"
        label="Allow"
        aria-label="Allow notifications"
        onPress={() => void request().catch(toastError)}
      />
    ) : (
      status && STATUS_LABELS[status]
    );
  return (
    <>
      <Group title="Reminders" hint="We e-mail only what cannot reach this app.">
        <TimeField
          icon="moon-outline"
          label="Evening before"
          value={eveningTime}
          onChange={(eveningTime) => void setPreferences({ eveningTime })}
        />
        <TimeField
          icon="sunny-outline"
          label="That morning"
          value={morningTime}
          onChange={(morningTime) => void setPreferences({ morningTime })}
        />
        <Row icon="notifications-outline" label="Notifications" value={permission} />
        <ToggleRow
          icon="mail-outline"
          label="Reminders by e-mail"
          value={emailReminders}
          onChange={(emailReminders) => void setPreferences({ emailReminders })}
        />
      </Group>
      {status === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off"
          message={`Notifications are blocked. Allow them in ${openSettings ? 'your phone’s settings' : 'your browser’s settings for this site'}.`}
          action={openSettings ? { label: 'Open settings', onPress: openSettings } : undefined}
        />
      )}
    </>
  );
}
