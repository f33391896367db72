/** Stands in for expo-notifications. As on both systems, a request replaces the one with its identifier. */
export const phone = {
  permission: { granted: true, canAskAgain: true },
  scheduled: new Map(),
  shown: [],
  tapListeners: new Set<() => void>(),
  handler: null,
  failAfter: Infinity,
  posts: 0,
  reset() {
    Object.assign(phone, {
      permission: { granted: true, canAskAgain: true },
      shown: [],
      failAfter: Infinity,
      posts: 0,
    });
    phone.scheduled.clear();
  },
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => phone.permission;
export const requestPermissionsAsync = async () => (phone.permission = { granted: true, canAskAgain: true });
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = (handler) => void (phone.handler = handler);
export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()];
export const cancelScheduledNotificationAsync = async (id) => void phone.scheduled.delete(id);
export const dismissAllNotificationsAsync = async () => void (phone.shown = []);

export async function scheduleNotificationAsync(request) {
  if (phone.posts++ >= phone.failAfter) throw new Error('The system would not schedule it.');
  if (request.trigger.type === 'date') phone.scheduled.set(request.identifier, request);
  else phone.shown.push(request);
  return request.identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  phone.tapListeners.add(listener);
  return { remove: () => phone.tapListeners.delete(listener) };
}
