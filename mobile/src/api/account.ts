import type { ArmedReminder, Preferences, SignedIn, User } from '@newsletter/shared';
import { http } from './client';

export const accountCalls = {
  requestCode: async (email: string): Promise<void> =>
    void (await http.post('/auth/request-code', { email })),
  verify: async (email: string, code: string): Promise<SignedIn> =>
    (await http.post<SignedIn>('/auth/verify', { email, code })).data,
  /** Takes the token, because the device signs out without waiting for the answer. */
  signOut: async (token: string): Promise<void> =>
    void (await http.post('/auth/sign-out', undefined, { headers: { Authorization: `Bearer ${token}` } })),
  me: async (): Promise<User> => (await http.get<User>('/me')).data,
  rename: async (displayName: string): Promise<User> => (await http.patch<User>('/me', { displayName })).data,
  erase: async (): Promise<void> => void (await http.delete('/me')),
  putPreferences: async (fields: Partial<Preferences>): Promise<Preferences> =>
    (await http.put<Preferences>('/me/preferences', fields)).data,
  putPushToken: async (token: string | null): Promise<void> =>
    void (await http.put('/me/push-token', { token })),
  putArmedReminders: async (reminders: ArmedReminder[]): Promise<void> =>
    void (await http.put('/me/armed-reminders', { reminders })),
};
