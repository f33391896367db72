import { useState } from 'react';
import { showToast } from '../components';
import { sendQueued } from '../lib/notices/scan/uploads';
import { refresh } from '../store/records';

/** A sync that the user asked for, and so must hear the failure of. */
export function useCatchUp(): { refreshing: boolean; onRefresh: () => Promise<void> } {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = async (): Promise<void> => {
    setRefreshing(true);
    sendQueued();
    const succeeded = await refresh();
    setRefreshing(false);
    if (!succeeded) showToast({ message: 'The server cannot be reached. This is what the device has.' });
  };
  return { refreshing, onRefresh };
}
