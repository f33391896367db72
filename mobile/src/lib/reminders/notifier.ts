import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { currentRecords } from '../../store/records';
import { reportArmed } from './armedReport';
import { createChannel, PhonePush, post } from './phonePush';
import type { Notifier } from './types';

// Without a handler, a notification that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const pushService = new PhonePush(currentRecords, reportArmed);

export const notifier: Notifier = {
  pushService,
  available: true,
  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => void Linking.openSettings(),
  rearm: async () => (await pushService.rearm()) && reportArmed(),
  clear: () => Promise.all([pushService.rearm(), Notifications.dismissAllNotificationsAsync()]),
  async notify(reminder) {
    if ((await pushService.permissionStatus()) !== 'granted') return false;
    await createChannel();
    await post(reminder);
    return true;
  },
  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
