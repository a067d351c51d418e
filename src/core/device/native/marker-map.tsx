import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import { getEnclosingRegion, MARKER_MARGIN, NO_EDGE_PADDING, type MapRegion } from '../map-region';
import { PositionDot } from '../position-dot';
import type { MarkerMapProps } from '../types/map';
import { BASE_MAP_PROPS, convertToCoordinate } from './map-options';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FIT_PADDING = { top: MARKER_MARGIN, right: MARKER_MARGIN, bottom: MARKER_MARGIN, left: MARKER_MARGIN };

function getRegionCorners({ latitude, longitude, latitudeDelta, longitudeDelta }: MapRegion): LatLng[] {
  return [
    { latitude: latitude - latitudeDelta / 2, longitude: longitude - longitudeDelta / 2 },
    { latitude: latitude + latitudeDelta / 2, longitude: longitude + longitudeDelta / 2 },
  ];
}

export function NativeMarkerMap({
  accessibilityLabel,
  markers,
  userPosition,
  edgePadding = NO_EDGE_PADDING,
  isInteractive = true,
  style,
}: MarkerMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const region = getEnclosingRegion(markers, userPosition);

  const fitViewport = useEffectEvent(() => {
    if (region) {
      mapRef.current?.fitToCoordinates(getRegionCorners(region), {
        edgePadding: FIT_PADDING,
        animated: isInteractive,
      });
    }
  });

  // The dependencies are the region's values, so that selecting a marker keeps the user's pan and zoom.
  useEffect(() => {
    if (isMapReady) {
      fitViewport();
    }
  }, [isMapReady, region?.latitude, region?.longitude, region?.latitudeDelta, region?.longitudeDelta]);

  return (
    <View
      accessible={!isInteractive}
      accessibilityLabel={accessibilityLabel}
      style={[style, { pointerEvents: isInteractive ? 'auto' : 'none' }]}
    >
      <MapView
        {...BASE_MAP_PROPS}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        // Android throws a NullPointerException when the padding changes before the map is ready.
        mapPadding={isMapReady ? edgePadding : undefined}
        onMapReady={() => setIsMapReady(true)}
      >
        {userPosition && (
          <Marker coordinate={convertToCoordinate(userPosition)} anchor={CENTER_ANCHOR}>
            <PositionDot />
          </Marker>
        )}
        {markers.map((marker) => (
          <Marker
            // Android draws a bitmap of the content and refreshes it only after a layout change or a remount.
            key={`${marker.id}:${marker.isSelected}`}
            accessibilityLabel={marker.accessibilityLabel}
            coordinate={convertToCoordinate(marker.position)}
            anchor={CENTER_ANCHOR}
            zIndex={marker.isSelected ? 2 : 1}
            onPress={marker.onPress}
          >
            {marker.content}
          </Marker>
        ))}
      </MapView>
    </View>
  );
}
