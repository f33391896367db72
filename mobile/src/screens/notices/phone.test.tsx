/** The screens as a phone draws them, which no browser test reaches. */
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { Linking, View } from 'react-native';
import { reviewDrafts } from '../../lib/notices/review/storedDrafts';
import { scans } from '../../lib/notices/scan/scans';
import { idOf, section } from '../../test/household';
import { useSession } from '../../store/session';
import { DraggableGrid, ZoomableView } from './gestures';
import { ReviewList } from './review/ReviewList';
import { ScanScreen } from './ScanScreen';

jest.mock('expo-image-picker', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: async () => null,
}));

const client = new QueryClient({ defaultOptions: { queries: { enabled: false, gcTime: Infinity } } });
const show = (ui) =>
  render(
    <QueryClientProvider client={client}>
      <NavigationContainer>{ui}</NavigationContainer>
    </QueryClientProvider>,
  );
const showScan = () => show(<ScanScreen route={{}} navigation={{ addListener: () => () => {} }} />);

beforeEach(async () => {
  useSession.setState({ user: { id: 'user', familyId: 'family' } });
  await Promise.all([scans.load(), reviewDrafts.load()]);
});

test('a denied camera is explained with a link to Settings, and the pickers stay', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  picker.getCameraPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  showScan();
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.queryByText('Take photo')).toBeNull();
  expect(screen.getByText('Choose photos')).toBeTruthy();
});

test('refusing the system’s question is explained too, not taken for cancelling', async () => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  showScan();
  fireEvent.press(screen.getByText('Take photo'));
  expect(await screen.findByText('Camera access is off')).toBeTruthy();
});

test('Review draws an entry, and an edit in place reaches the draft', async () => {
  const notice = {
    id: idOf('notice'),
    title: 'News',
    scannedOn: '2027-03-02',
    createdAt: '2027-03-02T08:00:00.000Z',
  };
  const reading = {
    sections: [section({ id: 'a' })],
    unusedLines: [],
    pages: [{ width: 1500, height: 2000 }],
  };
  show(<ReviewList notice={notice} reading={reading} />);
  fireEvent.press(screen.getByLabelText('Edit Sports Day'));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Field Day');
  expect(await screen.findByDisplayValue('Field Day')).toBeTruthy();
  expect(Object.values(reviewDrafts.get(notice.id).edits)).toMatchObject([
    { fields: { title: 'Field Day' } },
  ]);
});

test('the gesture views mount, and the viewer opens centred on its region', () => {
  const size = { width: 300, height: 400 };
  show(
    <>
      <DraggableGrid
        ids={['a', 'b']}
        tile={size}
        renderTile={(id, grips) => grips.handle(<View testID={id} />)}
      />
      <ZoomableView
        frame={size}
        fitted={size}
        oversize={2}
        focus={{ left: 90, top: 100, width: 138, height: 20 }}
      >
        <View testID="page" />
      </ZoomableView>
    </>,
  );
  expect(screen.getByTestId('b')).toBeTruthy();
  expect(JSON.stringify(screen.toJSON())).toContain('[{"translateX":-18},{"translateY":180},{"scale":1}]');
});
