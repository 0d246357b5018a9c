import L from 'leaflet';
import { feature } from 'topojson-client';

const PALETTES = {
  light: {
    water: '#bfdcec',
    land: '#efece4',
    border: '#cfc9bb',
    block: '#e7e3d8',
    park: '#cfe6c3',
    street: '#ffffff',
    avenue: '#fbe3a8',
  },
  dark: {
    water: '#111c2b',
    land: '#23242f',
    border: '#3c3e50',
    block: '#282a37',
    park: '#20352d',
    street: '#383b4c',
    avenue: '#57503f',
  },
};
type Palette = (typeof PALETTES)['light'];

const TILE_SIZE = 256;
const CELL_SIZE = 64;
const CELLS_PER_TILE = TILE_SIZE / CELL_SIZE;
const CELLS_PER_AVENUE = 5;
/** From this zoom the country outlines are too coarse, and invented streets replace them. */
const STREET_ZOOM = 9;

/** Returns a repeatable pseudo-random number in [0, 1) for a grid position. */
function getNoise(column: number, row: number): number {
  const value = Math.sin(column * 12.9898 + row * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

function drawStreets(context: CanvasRenderingContext2D, tile: L.Coords, palette: Palette): void {
  /** Traces a line through nodes of a warped grid that continues across tiles. */
  function tracePath(...nodes: [number, number][]): void {
    context.beginPath();
    for (const [column, row] of nodes) {
      const x = column + 0.6 * Math.sin(row / 3) + 0.22 * getNoise(column, row);
      const y = row + 0.6 * Math.sin(column / 4) + 0.22 * getNoise(row, column);
      context.lineTo(x * CELL_SIZE - tile.x * TILE_SIZE, y * CELL_SIZE - tile.y * TILE_SIZE);
    }
  }

  function strokePath(color: string, width: number, ...nodes: [number, number][]): void {
    tracePath(...nodes);
    Object.assign(context, { strokeStyle: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' });
    context.stroke();
  }

  const offsets = Array.from({ length: CELLS_PER_TILE + 4 }, (_, index) => index - 2);
  const cells = offsets.flatMap((x) =>
    offsets.map((y) => [tile.x * CELLS_PER_TILE + x, tile.y * CELLS_PER_TILE + y] as const),
  );
  const fills = [
    palette.park,
    ...Array<string>(4).fill(palette.block),
    ...Array<string>(6).fill(palette.land),
  ];

  for (const [column, row] of cells) {
    tracePath([column, row], [column + 1, row], [column + 1, row + 1], [column, row + 1]);
    context.fillStyle = fills[Math.floor(getNoise(column + 7, row) * fills.length)] ?? palette.land;
    context.fill();
  }
  for (const [column, row] of cells)
    strokePath(palette.street, 4, [column + 1, row], [column, row], [column, row + 1]);
  for (const [column, row] of cells) {
    if (row % CELLS_PER_AVENUE === 0) strokePath(palette.avenue, 7, [column, row], [column + 1, row]);
    if (column % CELLS_PER_AVENUE === 0) strokePath(palette.avenue, 7, [column, row], [column, row + 1]);
  }
}

class StreetLayer extends L.GridLayer {
  constructor(private readonly palette: Palette) {
    super({ minZoom: STREET_ZOOM, pane: 'shadowPane' });
  }

  protected createTile(tile: L.Coords): HTMLElement {
    const size = TILE_SIZE * devicePixelRatio;
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    const context = canvas.getContext('2d');
    context?.scale(devicePixelRatio, devicePixelRatio);
    if (context) drawStreets(context, tile, this.palette);
    return canvas;
  }
}

/** Draws real country outlines, and invented streets at city zoom. Returns a function that removes them. */
export function addBaseLayers(map: L.Map, isDark: boolean): () => void {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const countries = L.geoJSON(undefined, {
    interactive: false,
    style: { color: palette.border, weight: 1, fillColor: palette.land, fillOpacity: 1 },
  });
  const layers = L.layerGroup([countries, new StreetLayer(palette)]).addTo(map);
  map.getContainer().style.background = palette.water;
  void fetch('/vendor/countries-50m.json')
    .then((response) => response.json())
    .then((topology) =>
      countries.addData(feature(topology, topology.objects.countries)).eachLayer(unwrapAntimeridian),
    );
  return () => layers.remove();
}

/** Shifts the western points of a ring that crosses 180°, which would otherwise be drawn across the whole map. */
function unwrapAntimeridian(layer: L.Layer): void {
  if (!(layer instanceof L.Polygon)) return;
  const polygons = layer.getLatLngs();
  const points = polygons.flat(2);
  if (
    !points.some(({ lng }) => lng > 179) ||
    !points.some(({ lng }) => lng < -179) ||
    points.some(({ lat }) => lat < -60)
  )
    return;
  for (const ring of polygons.flat() as L.LatLng[][]) {
    if (ring.some(({ lng }) => lng > 170))
      ring.filter(({ lng }) => lng < 0).forEach((point) => (point.lng += 360));
  }
  layer.setLatLngs(polygons);
}
