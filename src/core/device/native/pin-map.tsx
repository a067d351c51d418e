import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type MapPressEvent, type MarkerDragStartEndEvent } from 'react-native-maps';

import { MAP_PIN_SIZE, MapPin } from '../map-pin';
import { getStreetLevelRegion } from '../map-region';
import type { PinMapProps } from '../types/map';
import { BASE_MAP_PROPS, convertToCoordinate } from './map-options';

// Apple Maps centres a marker's view on its coordinate; Google Maps anchors the bottom edge by default.
const APPLE_MAPS_PIN_OFFSET = { x: 0, y: -MAP_PIN_SIZE / 2 };

export function NativePinMap({
  accessibilityLabel,
  position,
  onPositionChange,
  style,
}: PinMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { lat, lng } = position;

  useEffect(() => {
    if (isMapReady) {
      mapRef.current?.animateCamera({ center: convertToCoordinate({ lat, lng }) });
    }
  }, [isMapReady, lat, lng]);

  function movePin({ nativeEvent: { coordinate } }: MapPressEvent | MarkerDragStartEndEvent): void {
    onPositionChange({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <MapView
        {...BASE_MAP_PROPS}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={getStreetLevelRegion(position)}
        onMapReady={() => setIsMapReady(true)}
        onPress={movePin}
      >
        <Marker
          draggable
          stopPropagation
          accessibilityLabel="Map pin"
          coordinate={convertToCoordinate(position)}
          centerOffset={APPLE_MAPS_PIN_OFFSET}
          onDragEnd={movePin}
        >
          <MapPin />
        </Marker>
      </MapView>
    </View>
  );
}
