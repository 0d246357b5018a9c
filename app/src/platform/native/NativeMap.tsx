import { type ReactElement, useEffect, useRef, useState } from 'react';
import MapView, { Marker, type Provider } from 'react-native-maps';

import type { MapMarker, MapSurfaceProps } from '../platform';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** A marker is redrawn on every frame while it tracks its view, so it does so only until its icon has rendered. */
const MARKER_DRAW_MS = 500;
const CAMERA_ANIMATION_MS = 350;

function ViewMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={marker.coordinates}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export function NativeMap({
  provider,
  targetRegion,
  markers,
  isDark,
  bottomInset,
  onRegionChange,
  onPress,
}: MapSurfaceProps & { provider: Provider }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(targetRegion, CAMERA_ANIMATION_MS);
  }, [isReady, targetRegion]);

  return (
    <MapView
      ref={mapRef}
      provider={provider}
      initialRegion={targetRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      // Padding keeps Google's logo above the tab bar. Android accepts it only once the map is ready.
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onRegionChange?.(region)}
      onPress={(event) => onPress?.(event.nativeEvent.coordinate)}
      onPoiClick={(event) => onPress?.(event.nativeEvent.coordinate)}
      style={{ flex: 1 }}
    >
      {isReady ? markers.map((marker) => <ViewMarker key={marker.key} marker={marker} />) : null}
    </MapView>
  );
}
