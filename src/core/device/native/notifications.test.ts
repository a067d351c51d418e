import { getNativeModule } from '@dev/testing/native-modules';

import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

const schedulerModule = getNativeModule('ExpoNotificationScheduler');
const emitterModule = getNativeModule('ExpoNotificationsEmitter');
const handlerModule = getNativeModule('ExpoNotificationsHandlerModule');

const ANDROID_IMPORTANCE_HIGH = 6;
const CONTENT = { title: 'Flea treatment', body: 'Due for Biscuit', data: { reminderId: 'reminder-1' } };
const NOTIFICATION = { id: 'occurrence-1', ...CONTENT };
const DELIVERED_NOTIFICATION = { request: { identifier: 'occurrence-1', content: CONTENT } };

jest.useFakeTimers({ now: new Date('2027-04-06T08:00:00Z') });

it('shows a banner for a notification that arrives in the foreground', async () => {
  await nativeNotifications.configurePresentation();

  handlerModule.emit('onHandleNotification', { id: 'occurrence-1', notification: DELIVERED_NOTIFICATION });
  await jest.runAllTimersAsync();

  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
    'occurrence-1',
    expect.objectContaining({ shouldShowBanner: true }),
  );
});

it('creates the notification channel on Android only', async () => {
  const channelModule = getNativeModule('ExpoNotificationChannelManager');
  const expectedChannel = { name: 'Reminders and updates', importance: ANDROID_IMPORTANCE_HIGH };

  await nativeNotifications.configurePresentation();

  expect(channelModule.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['default', expectedChannel]] }),
  );
});

it('schedules a notification by its id at the given instant', async () => {
  const fireAt = new Date('2027-04-06T09:00:00Z');

  await nativeNotifications.scheduleNotification(NOTIFICATION, fireAt);

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'occurrence-1',
    expect.objectContaining(CONTENT),
    { type: 'date', timestamp: fireAt.getTime(), channelId: 'default' },
  );
});

it('presents a notification immediately when its instant has passed', async () => {
  const immediateTrigger = Platform.select({ ios: null, android: { type: 'channel', channelId: 'default' } });

  await nativeNotifications.scheduleNotification(NOTIFICATION, new Date('2027-04-06T07:59:59Z'));

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    'occurrence-1',
    expect.objectContaining(CONTENT),
    immediateTrigger,
  );
});

it.each(
  Platform.select({
    ios: [['26.0', false]],
    android: [
      [33, false],
      [34, true],
    ],
  }),
)('on system version %s, requiresExactAlarmPermission is %s', (systemVersion, isRequired) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);

  expect(nativeNotifications.requiresExactAlarmPermission()).toBe(isRequired);
});

it('lists the ids of the scheduled notifications', async () => {
  schedulerModule.getAllScheduledNotificationsAsync.mockResolvedValue([DELIVERED_NOTIFICATION.request]);

  expect(await nativeNotifications.listScheduledIds()).toEqual(['occurrence-1']);
});

it('delivers the data of a tapped notification', () => {
  emitterModule.getLastNotificationResponse.mockReturnValue(null);
  const listener = jest.fn();
  const unsubscribe = nativeNotifications.subscribeToTaps(listener);

  emitterModule.emit('onDidReceiveNotificationResponse', { notification: DELIVERED_NOTIFICATION });
  unsubscribe();

  expect(listener.mock.calls).toEqual([[CONTENT.data]]);
});

it('delivers and clears the tap that launched the app', () => {
  emitterModule.getLastNotificationResponse.mockReturnValue({ notification: DELIVERED_NOTIFICATION });
  const listener = jest.fn();

  const unsubscribe = nativeNotifications.subscribeToTaps(listener);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[CONTENT.data]]);
  expect(emitterModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
