import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useErrorToast } from '@/core/components';
import { useAdapters } from '@/core/device/adapters';
import type { Position } from '@/core/device/types/location';
import { usePermission } from '@/core/device/use-permission';
import { Button, useToast } from '@/ui';

export function DevicePositionButton({ onLocate }: { onLocate: (position: Position) => void }): ReactElement {
  const { location } = useAdapters();
  const { requestPermission, openSettings } = usePermission('location');
  const { showToast } = useToast();

  async function locateDevice(): Promise<void> {
    if ((await requestPermission()) !== 'granted') {
      showToast({
        tone: 'info',
        message: 'Location is off for Tailwell',
        action: { label: 'Open settings', onPress: openSettings },
      });
      return;
    }
    const position = await location.getCurrentPosition();
    if (position) onLocate(position);
    else showToast({ tone: 'error', message: "We couldn't find your position. Choose a city instead." });
  }

  const locate = useMutation({ mutationFn: locateDevice, onError: useErrorToast() });
  return (
    <Button
      label="Use my location"
      variant="soft"
      size="small"
      isLoading={locate.isPending}
      onPress={() => locate.mutate()}
    />
  );
}
