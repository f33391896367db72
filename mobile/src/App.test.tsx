/** The phone's own code paths, from a fresh install to the calendar, against canned replies. */
import { DEFAULT_PREFERENCES } from '@newsletter/shared';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Share } from 'react-native';
import { http } from './api/client';
import { App } from './App';

jest.mock('expo-notifications', () => jest.requireActual('./test/fakeNotifications'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

const NOW = '2027-03-10T08:00:00.000Z';
const user = {
  id: 'u1',
  email: 'ann@example.org',
  displayName: 'Ann',
  familyId: null,
  preferences: DEFAULT_PREFERENCES,
};
const family = {
  id: 'f1',
  name: 'Test',
  ownerId: 'u1',
  inviteCode: 'K7M2QX',
  inviteExpiresAt: '2027-03-17T08:00:00.000Z',
  members: [user],
  schoolYearStartMonth: 3,
};
const noChanges = { children: [], entries: [], items: [], notices: [], deleted: [], more: false };
const replies = {
  'post /auth/request-code': () => ({}),
  'post /auth/verify': () => ({ token: 'token', user: { ...user } }),
  'get /me': () => ({ ...user }),
  'post /family': () => Object.assign(user, { familyId: 'f1' }) && family,
  'get /changes': () => ({ ...noChanges, familyId: 'f1', family, until: NOW, now: NOW }),
};

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a parent names the server, signs in, makes a family, adds an entry and shares the code', async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  globalThis.WebSocket = jest.fn(() => ({ close() {}, addEventListener() {} }));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const addresses = new Set();
  http.defaults.adapter = async (config) => {
    addresses.add(config.baseURL);
    const reply = replies[`${config.method} ${config.url}`];
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    return { status: 200, headers: {}, config, data: reply() };
  };
  render(<App />);

  await type('E-mail address', ' Ann@Example.org ');
  await press('Send code');
  expect(await screen.findByText(/Enter the server’s address/)).toBeOnTheScreen();
  await type('Server address', 'localhost:3000');
  await press('Send code');
  expect(await screen.findByText('We sent a code to ann@example.org')).toBeOnTheScreen();
  await type('Six-digit code', '123 456');
  await press('Sign in');
  await type('Family name', 'Test');
  await press('Create family');
  expect(await screen.findByText('No children yet')).toBeOnTheScreen();
  expect([...addresses]).toEqual(['http://localhost:3000']);

  await press('Skip for now');
  await press('Calendar', 'tab');
  await press('Add entry');
  await type('Title', 'Dentist');
  await press('Close');
  await press('Keep editing');
  await press('Save');
  expect(await screen.findByRole('button', { name: /1 added by us/ })).toBeOnTheScreen();
  expect(screen.getByText('Dentist')).toBeOnTheScreen();

  await press('Family', 'tab');
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('K7M2QX') });

  await press('Settings', 'tab');
  await press('Chalkboard green', 'radio');
  await act(async () => {});
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F6F3E7' });
});
