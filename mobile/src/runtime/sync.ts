/** Decides when to talk to the server: on signing in, on waking, when the network changes and when it has news. */
import { focusManager } from '@tanstack/react-query';
import { accessLost, apiUrl, sessionToken } from '../api/client';
import { isForeground, onForeground, onNetworkChange } from '../lib/device/network';
import { onTabNews } from '../lib/device/tabs';
import { LiveLink } from '../lib/sync/liveLink';
import { showReminder } from '../lib/reminders/arrivals';
import { connection, onConnection } from '../lib/session/events';
import { Lane } from '../lib/lane';
import { activeEngine, useStatus } from '../store/copy';
import { loadPreferences, reconcilePreferences } from '../store/preferences';
import { refresh } from '../store/records';
import {
  expireSession,
  refreshUser,
  restoreSession,
  sessionChanged,
  storageScope,
  useSession,
} from '../store/session';

/** For a socket that has died without a word. */
const POLL_MS = 60_000;

const live = new LiveLink({
  onGap: () => void refresh(),
  onChanged: () => void activeEngine()?.pull(),
  onReminder: showReminder,
});

const account = new Lane(async () => {
  const user = await refreshUser();
  if (user) await reconcilePreferences(user);
});

function wake(): void {
  const token = sessionToken();
  if (token && storageScope()) live.connect(apiUrl('/live'), token);
  else live.close();
  if (!token) return;
  void refresh();
  void connection.emit();
}

export function startSync(): void {
  sessionChanged.listen(wake);
  onNetworkChange(wake);
  onForeground(() => (useSession.getState().unreadable ? restoreSession() : wake()));
  focusManager.setEventListener((refetch) => onForeground(() => refetch()));
  useStatus.subscribe(
    ({ online }, before) => online && !before.online && sessionToken() && connection.emit(),
  );
  setInterval(() => isForeground() && refresh(), POLL_MS);

  onConnection(() => account.run());
  // The user is asked for again, as a late "no family" may be about one that they have since replaced.
  accessLost.listen((failure) => (failure === 'signed-out' ? expireSession() : account.run()));

  onTabNews('queue', () => activeEngine()?.rereadQueue());
  onTabNews('session', restoreSession);
  onTabNews('preferences', loadPreferences);
}
