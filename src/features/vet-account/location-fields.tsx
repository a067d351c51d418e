import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@/core/device/adapters';
import { FormTextField } from '@/core/forms';
import { CitySheet } from '@/features/cities/city-sheet';
import { AppText, Artwork, Banner, Button, ButtonRow, Card, Field, useSheetState } from '@/ui';

import { DevicePositionButton } from './device-position-button';
import { type ClinicPin, useClinicPin } from './use-clinic-pin';
import type { VetProfileForm } from './vet-profile-form';

const MAP_HEIGHT = 232;
const ARTWORK_WIDTH = 168;

export function LocationFields({ form }: { form: VetProfileForm }): ReactElement {
  const pin = useClinicPin(form);
  const citySheet = useSheetState();
  const { suggestedMatch, setPinPosition } = pin;

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label="Clinic address"
        placeholder="Street, town and postcode"
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {suggestedMatch && (
        <Banner
          tone="info"
          message="The address has changed. Is the pin still in the right place?"
          action={{
            label: `Move it to ${suggestedMatch.label}`,
            onPress: () => setPinPosition(suggestedMatch),
          }}
        />
      )}
      <Field label="Map pin" hint={getPinHint(pin)} error={pin.error}>
        <PinPreview pin={pin} />
      </Field>
      <ButtonRow>
        <DevicePositionButton onLocate={setPinPosition} />
        <Button label="Choose a city" variant="soft" size="small" onPress={citySheet.open} />
      </ButtonRow>
      <CitySheet {...citySheet.props} onSelect={setPinPosition} />
    </>
  );
}

function PinPreview({ pin }: { pin: ClinicPin }): ReactElement {
  const { PinMap } = useAdapters();
  if (pin.position) {
    return (
      <Card padding="none">
        <PinMap
          accessibilityLabel="Clinic position"
          position={pin.position}
          onPositionChange={pin.setPinPosition}
          style={styles.map}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.placeholder}>
      <Artwork name="search" width={ARTWORK_WIDTH} />
      <AppText variant="bodySmall" color="textMuted" align="center" aria-live="polite">
        {getPlaceholderText(pin)}
      </AppText>
    </Card>
  );
}

function getPlaceholderText({ hasLookupFailed, isAddressUnmatched }: ClinicPin): string {
  if (hasLookupFailed) {
    return "We couldn't look up this address. Check your connection, or use your location.";
  }
  if (isAddressUnmatched) {
    return "We can't place this address yet. Add the town, use your location or choose the nearest city.";
  }
  return 'The map appears when you type the address.';
}

function getPinHint({ position, followedMatch }: ClinicPin): string | undefined {
  if (position === null) return undefined;
  const instruction = 'Tap the map, or hold and drag the pin, to mark your entrance.';
  return followedMatch ? `This is the centre of ${followedMatch.label}. ${instruction}` : instruction;
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  placeholder: { minHeight: MAP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
