import type { ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../components';
import { openTab } from '../../navigation/navigationRef';

export function EntryGone(): ReactElement {
  return (
    <Screen title="Entry" leading="back">
      <EmptyState
        icon="calendar-outline"
        title="This entry is gone"
        message="Someone in your family may have deleted it."
      >
        <Button label="Open the calendar" onPress={() => openTab('Calendar')} />
      </EmptyState>
    </Screen>
  );
}
