import type { Coordinates } from '@waypurse/core/ledger/types';
import Supercluster from 'supercluster';

import { getZoomLevel, MAP_TILE_SIZE } from './regions';
import type { MapRegion } from '../../platform/platform';

export interface Located {
  id: string;
  location: Coordinates;
}

export type Pin<Item> =
  | { kind: 'single'; item: Item }
  | {
      kind: 'cluster';
      id: number;
      coordinates: Coordinates;
      count: number;
      canZoomApart: boolean;
      listItems(): Item[];
    };

const CLUSTER_RADIUS = 44;
/** From the centre, in region sizes. More than a half, so that a short pan reveals pins that are already drawn. */
const QUERY_REACH = 0.7;
/** A map that reports zoom 14.99 is clustered as 15. */
const ZOOM_TOLERANCE = 0.25;
/** Above the map's own maximum, so that pins at one spot always stay one cluster. */
const MAX_CLUSTER_ZOOM = 22;
/** A cluster that has not split by this zoom opens as a list. */
const MAX_USEFUL_ZOOM = 18;

export function hasLocation<Item extends { id: string; location: Coordinates | null }>(
  item: Item,
): item is Item & Located {
  return item.location !== null;
}

/** Indexes `items` and returns a function that lists the pins in and around a region. */
export function createPinIndex<Item extends Located>(
  items: readonly Item[],
): (region: MapRegion, width: number) => Pin<Item>[] {
  const index = new Supercluster<{ item: Item }, object>({
    radius: CLUSTER_RADIUS,
    extent: MAP_TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.location.longitude, item.location.latitude] },
    })),
  );

  return (region, width) => {
    const { latitude, longitude } = region;
    const latitudeReach = region.latitudeDelta * QUERY_REACH;
    const longitudeReach = region.longitudeDelta * QUERY_REACH;
    const features = index.getClusters(
      [
        longitude - longitudeReach,
        latitude - latitudeReach,
        longitude + longitudeReach,
        latitude + latitudeReach,
      ],
      Math.floor(getZoomLevel(region, width) + ZOOM_TOLERANCE),
    );
    return features.map(({ properties, geometry }) => {
      if ('item' in properties) return { kind: 'single', item: properties.item };
      const [clusterLongitude = 0, clusterLatitude = 0] = geometry.coordinates;
      return {
        kind: 'cluster',
        id: properties.cluster_id,
        coordinates: { latitude: clusterLatitude, longitude: clusterLongitude },
        count: properties.point_count,
        canZoomApart: index.getClusterExpansionZoom(properties.cluster_id) <= MAX_USEFUL_ZOOM,
        listItems: () => index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
      };
    });
  };
}
