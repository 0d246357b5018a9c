import type { BuiltInCategory } from '@waypurse/core/ledger/categories';

import type { IconName } from './icons';

export interface CategoryStyle {
  icon: IconName;
  color: string;
}

export const CATEGORY_STYLES: Record<BuiltInCategory, CategoryStyle> = {
  food: { icon: 'restaurant', color: '#C2410C' },
  coffee: { icon: 'cafe', color: '#8A5A2B' },
  accommodation: { icon: 'bed', color: '#7048E8' },
  transport: { icon: 'train', color: '#0B7285' },
  activities: { icon: 'ticket', color: '#1C7C3A' },
  shopping: { icon: 'bag-handle', color: '#C2255C' },
  flights: { icon: 'airplane', color: '#2563EB' },
  groceries: { icon: 'basket', color: '#5C7C0D' },
  drinks: { icon: 'wine', color: '#9C36B5' },
  health: { icon: 'medkit', color: '#C92A2A' },
  fees: { icon: 'card', color: '#475A80' },
  gifts: { icon: 'gift', color: '#B5338A' },
  fuel: { icon: 'car', color: '#A16207' },
  laundry: { icon: 'shirt', color: '#1971C2' },
  phone: { icon: 'wifi', color: '#087F5B' },
  insurance: { icon: 'shield-checkmark', color: '#4338CA' },
  other: { icon: 'shapes', color: '#52524F' },
};

export const CUSTOM_CATEGORY_ICONS = [
  'pricetag',
  'boat',
  'bicycle',
  'camera',
  'musical-notes',
  'snow',
  'water',
  'paw',
  'book',
  'fitness',
  'ice-cream',
  'bonfire',
] as const satisfies IconName[];

export const TRIP_EMOJIS = ['🧳', '✈️', '🏖️', '🏔️', '⛩️', '🚋', '🗽', '🏕️', '🌴', '🚐', '🎿', '🏛️'] as const;
