import type { MapMarker, MapRegion, MapSurfaceProps } from '@waypurse/app/src/platform/platform';
import L from 'leaflet';
import { type ReactElement, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { addBaseLayers } from './mapLayers';

const MARKER_SIZE = 44;

function readRegion(map: L.Map): MapRegion {
  const bounds = map.getBounds();
  const { lat, lng } = bounds.getCenter().wrap();
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: bounds.getEast() - bounds.getWest(),
  };
}

function Marker({ map, marker }: { map: L.Map; marker: MapMarker }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  const { latitude, longitude } = marker.coordinates;
  useEffect(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [MARKER_SIZE, MARKER_SIZE] });
    const layer = L.marker([latitude, longitude], { icon, keyboard: false }).addTo(map);
    return () => void layer.remove();
  }, [element, latitude, longitude, map]);
  return createPortal(
    <button aria-label={marker.label} onClick={marker.onPress} style={{ all: 'unset', display: 'block' }}>
      {marker.content}
    </button>,
    element,
  );
}

/** Stands in for Google Maps. It pans, zooms and picks without a network. */
export function LeafletMapSurface({
  targetRegion,
  markers,
  isDark,
  bottomInset,
  onRegionChange,
  onPress,
}: MapSurfaceProps): ReactElement {
  const [map, setMap] = useState<L.Map | null>(null);

  const mountMap = useCallback((container: HTMLDivElement) => {
    const createdMap = L.map(container, {
      center: [0, 0],
      zoom: 1,
      minZoom: 1,
      maxZoom: 20,
      zoomControl: false,
      zoomAnimation: false,
      attributionControl: false,
      trackResize: false,
    });
    // A hidden tab has no size, which must not move the map.
    const observer = new ResizeObserver(() => container.clientWidth > 0 && createdMap.invalidateSize());
    observer.observe(container);
    setMap(createdMap);
    return () => {
      observer.disconnect();
      createdMap.remove();
    };
  }, []);

  const handleMove = useEffectEvent((event: L.LeafletEvent) => onRegionChange?.(readRegion(event.target)));
  const handleClick = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    onPress?.({ latitude: latlng.lat, longitude: latlng.wrap().lng }),
  );
  useEffect(() => {
    map?.on('moveend', (event) => handleMove(event)).on('click', (event) => handleClick(event));
  }, [map]);

  useEffect(() => (map ? addBaseLayers(map, isDark) : undefined), [isDark, map]);

  useEffect(() => {
    const { latitude, longitude, latitudeDelta, longitudeDelta } = targetRegion;
    const bounds = L.latLngBounds(
      [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
      [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
    );
    map?.fitBounds(bounds, { paddingBottomRight: [0, bottomInset], animate: false });
  }, [bottomInset, map, targetRegion]);

  return (
    <>
      <div ref={mountMap} role="application" aria-label="Map" style={{ flex: 1, zIndex: 0 }} />
      {map ? markers.map((marker) => <Marker key={marker.key} map={map} marker={marker} />) : null}
    </>
  );
}
