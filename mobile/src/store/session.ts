/** Who is signed in on this device. Being offline is never a sign-out. */
import type { User } from '@newsletter/shared';
import { create } from 'zustand';
import { accountCalls } from '../api/account';
import { sessionToken, setSessionToken } from '../api/client';
import { queryClient } from '../api/queryClient';
import { tellOtherTabs } from '../lib/device/tabs';
import { isEqual } from '../lib/isEqual';
import { keepOnlyScopeOf, parkScopeOf, scopeOf, wipeScopeOf } from '../lib/session/scopes';
import { tokenVault } from '../lib/session/tokenVault';
import { createSignal } from '../lib/signal';
import { storage } from '../lib/storage';
import { createTurns } from '../lib/turns';
import { activeEngine, closeCopy, openCopy } from './copy';
import { loadPreferences, reconcilePreferences } from './preferences';
import { loadServerAddress } from './serverAddress';

interface Session {
  status: 'loading' | 'signed-out' | 'signed-in';
  user: User | null;
  /** Why the user is suddenly on Welcome or Family Setup, when they did not choose it. */
  explanation: string | null;
  /** The stored session could not be read, as on a phone not yet unlocked since it started. It is still there. */
  unreadable?: boolean;
}

const USER_KEY = 'session/user';
const SIGNED_OUT: Session = { status: 'signed-out', user: null, explanation: null };

export const useSession = create<Session>(() => ({ ...SIGNED_OUT, status: 'loading' }));

/** The prefix for storage keys that belong to this user and family: parked on a 401, cleared on a wipe. */
export const storageScope = (): string | null => scopeOf(useSession.getState().user);

/** Fires when the token or the family is no longer what it was. */
export const sessionChanged = createSignal();

let identity = '';

/** Opening one family's copy must not overlap wiping another's. */
const inTurn = createTurns();

function show(session: Session): void {
  const before = identity;
  identity = `${sessionToken()} ${scopeOf(session.user)}`;
  if (identity !== before) queryClient.clear();
  useSession.setState(session, true);
  if (identity !== before) void sessionChanged.emit();
}

/** Takes up the stored session, at launch or after another tab changed it. It needs no network. */
export function restoreSession(): Promise<void> {
  return inTurn(async () => {
    try {
      const [token, user] = await Promise.all([
        tokenVault.read(),
        storage.get<User>(USER_KEY),
        loadPreferences(),
        loadServerAddress(),
      ]);
      if (token && user) {
        setSessionToken(token);
        await openCopy(user);
        return show({ status: 'signed-in', user, explanation: null });
      }
      close(null);
    } catch {
      close('What is stored on this device could not be read. Close the app and open it again.');
      useSession.setState({ unreadable: true });
    }
  });
}

function close(explanation: string | null): void {
  setSessionToken(null);
  closeCopy();
  show({ ...SIGNED_OUT, explanation });
}

async function become(user: User, explanation: string | null = null): Promise<void> {
  const isAnotherFamily = scopeOf(user) !== storageScope();
  if (isAnotherFamily) closeCopy();
  await storage.set(USER_KEY, user);
  await keepOnlyScopeOf(user);
  await openCopy(user);
  // The first screen depends on whether the family has children.
  if (isAnotherFamily) await activeEngine()?.pull();
  show({ status: 'signed-in', user, explanation });
  if (isAnotherFamily) tellOtherTabs('session');
}

async function end(explanation: string | null): Promise<void> {
  close(explanation);
  await Promise.all([storage.remove(USER_KEY), tokenVault.erase()]);
  tellOtherTabs('session');
}

export const requestCode = accountCalls.requestCode;

export async function verifyCode(email: string, code: string): Promise<void> {
  const { token, user } = await accountCalls.verify(email, code);
  await inTurn(async () => {
    await tokenVault.write(token);
    setSessionToken(token);
    await reconcilePreferences(user);
    await become(user);
    tellOtherTabs('session');
  });
}

/** Records a change that the server has just made to the signed-in user. */
export function changeUser(fields: Partial<User>): Promise<void> {
  return inTurn(async () => {
    const { user } = useSession.getState();
    if (user) await become({ ...user, ...fields });
  });
}

/** Learns what other devices and the family's owner have done to this user. */
export async function refreshUser(): Promise<User | null> {
  const asked = useSession.getState().user;
  if (!asked) return null;
  const user = await accountCalls.me();
  await inTurn(async () => {
    const { user: held, explanation } = useSession.getState();
    if (held !== asked || isEqual(held, user)) return;
    const isOut = held.familyId !== null && user.familyId === null;
    await become(
      user,
      isOut ? 'You are no longer in the family, so its calendar has left this device.' : explanation,
    );
  });
  return useSession.getState().user?.id === user.id ? user : null;
}

export async function updateProfile({ displayName }: Pick<User, 'displayName'>): Promise<void> {
  await changeUser(await accountCalls.rename(displayName));
  await activeEngine()?.pull();
}

/** The server no longer takes the token. Unsent work waits for the same user to sign in again. */
export function expireSession(): Promise<void> {
  const token = sessionToken();
  return inTurn(async () => {
    const { user } = useSession.getState();
    if (!user || token !== sessionToken()) return;
    await end('You were signed out. Sign in again, and anything not yet sent will be sent.');
    await parkScopeOf(user);
  });
}

function forget(user: User | null): Promise<void> {
  return inTurn(async () => {
    await end(null);
    if (user) await wipeScopeOf(user);
  });
}

/** Works offline too. It drops unsent work, so warn of that first. */
export async function signOut(): Promise<void> {
  const token = sessionToken();
  await forget(useSession.getState().user);
  if (token) void accountCalls.signOut(token).catch(() => {});
}

export async function deleteAccount(): Promise<void> {
  const { user } = useSession.getState();
  await accountCalls.erase();
  await forget(user);
}
