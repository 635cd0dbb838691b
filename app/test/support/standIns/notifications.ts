/** What the phone's notification centre holds. Tests set `permission` and call `tap`. */
export const notifications = {
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  /** What the owner answers when asked. */
  answer: 'granted' as 'granted' | 'denied',
  shown: [],
  listeners: new Set<(response) => void>(),
  tap(content) {
    const response = {notification: {request: {content}}};
    notifications.listeners.forEach(listener => listener(response));
  },
};

export const AndroidImportance = {DEFAULT: 5};
export const getPermissionsAsync = async () => ({
  granted: notifications.permission === 'granted',
  canAskAgain: notifications.permission !== 'denied',
});
export function requestPermissionsAsync() {
  if (notifications.permission === 'undetermined') {
    notifications.permission = notifications.answer;
  }
  return getPermissionsAsync();
}
export const getDevicePushTokenAsync = async () => ({data: 'device-token'});
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const scheduleNotificationAsync = async ({content}) =>
  String(notifications.shown.push(content));
export const dismissAllNotificationsAsync = async () => {
  notifications.shown = [];
};
export const getLastNotificationResponse = () => null;
export const clearLastNotificationResponse = () => {};
export function addNotificationResponseReceivedListener(listener) {
  notifications.listeners.add(listener);
  return {remove: () => notifications.listeners.delete(listener)};
}
