import type Ionicons from '@expo/vector-icons/Ionicons';

type Glyph = keyof typeof Ionicons.glyphMap;
type WithOutline<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** An Ionicons name that has both a filled and an outline glyph. */
export type IconName = WithOutline<Glyph> & Glyph;
