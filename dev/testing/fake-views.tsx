import { Pressable, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/core/device/types/date-time-picker';
import type { MarkerMapProps, PinMapProps } from '@/core/device/types/map';

export function FakeMarkerMap({ accessibilityLabel, markers }: MarkerMapProps) {
  return (
    <View accessibilityLabel={accessibilityLabel}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}

/** A test moves the pin with `fireEvent(map, 'positionChange', position)`. */
export function FakePinMap({ accessibilityLabel, position }: PinMapProps) {
  return <View accessibilityLabel={accessibilityLabel} aria-valuetext={`${position.lat}, ${position.lng}`} />;
}

/** A test confirms a value by pasting it into the input labelled "Selected date" or "Selected time". */
export function FakeDateTimePicker({ isOpen, mode, initialValue, onConfirm, onClose }: DateTimePickerProps) {
  if (!isOpen) return null;
  return (
    <TextInput
      accessibilityLabel={`Selected ${mode}`}
      value={initialValue}
      onChangeText={onConfirm}
      onBlur={onClose}
    />
  );
}
