import { buildScheduledNotification } from '@dev/in-memory-api/routes/notifications';
import { buildReminder } from '@dev/in-memory-api/routes/reminders';
import { FakeNotifications } from '@dev/testing/fake-notifications';

import { NotificationPresenter } from './notification-presenter';

const EMPTY_STORE = { readValue: () => undefined, writeValue: () => {} };

function buildFutureNotification() {
  return buildScheduledNotification(buildReminder({ dueAt: '2199-01-01T08:00:00.000Z' }));
}

it('keeps only the later of two concurrent schedules', async () => {
  const adapter = new FakeNotifications();
  const presenter = new NotificationPresenter(adapter, EMPTY_STORE, () => true);
  const laterNotification = buildFutureNotification();

  await Promise.all([
    presenter.replaceSchedule([buildFutureNotification()]),
    presenter.replaceSchedule([laterNotification]),
  ]);

  expect(await adapter.listScheduledIds()).toEqual([laterNotification.id]);
});

it('leaves nothing scheduled when the session ends during scheduling', async () => {
  const adapter = new FakeNotifications();
  const isSessionActive = jest.fn().mockReturnValueOnce(true).mockReturnValue(false);
  const presenter = new NotificationPresenter(adapter, EMPTY_STORE, isSessionActive);

  await presenter.replaceSchedule([buildFutureNotification()]);

  expect(await adapter.listScheduledIds()).toEqual([]);
});

it('presents a push message in place of its scheduled notification that is still pending', async () => {
  const adapter = new FakeNotifications();
  const presenter = new NotificationPresenter(adapter, EMPTY_STORE, () => true);
  const notification = buildFutureNotification();
  await presenter.replaceSchedule([notification]);

  await presenter.presentMessage({ title: notification.title, body: notification.body, data: notification });

  expect(adapter.presented).toHaveLength(1);
  expect(await adapter.listScheduledIds()).toEqual([]);
});
