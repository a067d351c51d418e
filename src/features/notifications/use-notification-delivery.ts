import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useAdapters } from '@/core/device/adapters';
import { usePermission } from '@/core/device/use-permission';
import { useDeviceTokenRegistration, useNotificationSchedule } from '@/core/queries/notifications';
import { useRealtimeEvent } from '@/core/realtime/use-realtime-event';
import { useServices } from '@/core/services';
import { useAccount } from '@/core/session';
import { useStoredValue } from '@/core/storage/use-stored-value';

import { NotificationPresenter } from './notification-presenter';
import { pushMessageSchema } from './push-message';
import { useDeviceToken } from './use-device-token';
import { useNotificationTaps } from './use-notification-taps';

const handledIdsSchema = z.array(z.string());

/** Delivers the signed-in account's notifications on this phone. Call it once, inside the navigator. */
export function useNotificationDelivery(): void {
  const presenter = useNotificationPresenter();
  useDeviceTokenRegistration(useDeviceToken());
  useLocalSchedule(presenter);
  useNotificationTaps();
  useRealtimeEvent('push:message', (payload) => {
    const { data: message } = pushMessageSchema.safeParse(payload);
    if (message) void presenter.presentMessage(message);
  });
}

function useNotificationPresenter(): NotificationPresenter {
  const { notifications } = useAdapters();
  const { sessionStore } = useServices();
  const handledIds = useStoredValue('handledNotificationIds', handledIdsSchema);
  const [presenter] = useState(() => {
    const { token } = sessionStore.getState();
    return new NotificationPresenter(
      notifications,
      handledIds,
      () => sessionStore.getState().token === token,
    );
  });
  return presenter;
}

/** Until the server's schedule loads, as on an offline start, the phone keeps the one that it has. */
function useLocalSchedule(presenter: NotificationPresenter): void {
  const { pushEnabled } = useAccount();
  const isPermitted = usePermission('notifications').status === 'granted';
  const { data: schedule } = useNotificationSchedule(pushEnabled && isPermitted);

  useEffect(() => {
    if (!pushEnabled) void presenter.replaceSchedule([]);
    else if (isPermitted && schedule) void presenter.replaceSchedule(schedule);
  }, [isPermitted, presenter, pushEnabled, schedule]);
}
