export { type NotificationPermission, useNotificationPermission } from './permission';
