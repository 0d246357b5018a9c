import type { Coordinates } from '@waypurse/core/ledger/types';

import type { MapRegion } from '../../platform/platform';

export const WORLD_REGION: MapRegion = {
  latitude: 25,
  longitude: 10,
  latitudeDelta: 120,
  longitudeDelta: 120,
};
export const MAP_TILE_SIZE = 256;

/** About a kilometre, so that a single pin opens at street level. */
const DEFAULT_MIN_DELTA = 0.01;
/** Keeps pins clear of the map's edges and the controls over them. */
const PADDING_FACTOR = 1.6;

function measureRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { center: (min + max) / 2, span: max - min };
}

/** Returns a region that shows all of `points`, across the antimeridian if that is narrower. */
export function fitRegion(points: readonly Coordinates[], minDelta = DEFAULT_MIN_DELTA): MapRegion {
  if (points.length === 0) return WORLD_REGION;
  const latitudes = measureRange(points.map((point) => point.latitude));
  const direct = measureRange(points.map((point) => point.longitude));
  const wrapped = measureRange(points.map(({ longitude }) => (longitude < 0 ? longitude + 360 : longitude)));
  const longitudes = wrapped.span < direct.span ? wrapped : direct;
  return {
    latitude: latitudes.center,
    longitude: longitudes.center > 180 ? longitudes.center - 360 : longitudes.center,
    latitudeDelta: Math.min(Math.max(latitudes.span * PADDING_FACTOR, minDelta), 170),
    longitudeDelta: Math.min(Math.max(longitudes.span * PADDING_FACTOR, minDelta), 359),
  };
}

/** Returns the web-mercator zoom level of `region` on a map `width` points wide. */
export function getZoomLevel(region: MapRegion, width: number): number {
  return Math.log2((360 * width) / (MAP_TILE_SIZE * region.longitudeDelta));
}
