import { SWATCHES, type Theme, WHITE } from './tokens';

const TILE_OPACITY = 0.13;

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Mixes two `#RRGGBB` colors. `ratio` is the share of `target`. */
export function mixColors(color: string, target: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(offset, offset + 2), 16);
    return toHexByte(readChannel(color) * (1 - ratio) + readChannel(target) * ratio);
  });
  return `#${channels.join('')}`;
}

export function applyOpacity(color: string, opacity: number): string {
  return color + toHexByte(opacity * 255);
}

/** Returns a category or trip color as drawn on the theme's surfaces. */
export function adaptColor(color: string, theme: Theme): string {
  return theme.isDark ? mixColors(color, WHITE, 0.5) : color;
}

export function getTileColor(color: string, theme: Theme): string {
  return applyOpacity(adaptColor(color, theme), TILE_OPACITY);
}

export const SWATCH_NAMES = Object.keys(SWATCHES) as (keyof typeof SWATCHES)[];

export function findSwatchName(color: string): keyof typeof SWATCHES | undefined {
  return SWATCH_NAMES.find((name) => SWATCHES[name] === color);
}
