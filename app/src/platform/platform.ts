import type { Day } from '@waypurse/core/calendar';
import type { Coordinates } from '@waypurse/core/ledger/types';
import type { TextScript } from '@waypurse/core/receipts/script';
import type { TextLine } from '@waypurse/core/receipts/types';
import type { ComponentType, ReactNode } from 'react';
import type { View } from 'react-native';

import type { ServicePlatform, Unsubscribe } from './servicePlatform';

export type ImageSource = 'camera' | 'library';

export type ImagePick = { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocationProvider {
  /** Reads the permission without prompting. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getCurrentPosition(): Promise<Coordinates>;
}

/** Each method opens the system share sheet and also resolves when the user cancels it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareCsv(fileName: string, csv: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Shares a PNG of `view`, scaled to `size` in pixels. */
  shareSnapshot(fileName: string, view: View, size: { width: number; height: number }): Promise<void>;
}

export interface DatePickerProps {
  value: Day;
  minimum: Day;
  maximum: Day;
  accentColor: string;
  isDark: boolean;
  onSelect(day: Day): void;
  onDismiss(): void;
}

export interface DatePicker {
  /** A dialog presents itself when mounted; an inline calendar needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DatePickerProps>;
}

export interface MapRegion extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  /** Changes whenever `content` does, because native markers are drawn once. */
  key: string;
  coordinates: Coordinates;
  label: string;
  /** Centred on the coordinates. */
  content: ReactNode;
  onPress?(): void;
}

export interface MapSurfaceProps {
  /** The map moves here whenever this object changes. */
  targetRegion: MapRegion;
  markers: MapMarker[];
  isDark: boolean;
  /** The height of the controls that cover the bottom of the map. */
  bottomInset: number;
  onRegionChange?(region: MapRegion): void;
  onPress?(coordinates: Coordinates): void;
}

/** Everything the app needs from the phone. The entry point hands it to `<App/>`. */
export interface Platform extends ServicePlatform {
  /** The BCP 47 tag that numbers and dates are formatted in. */
  locale: string;
  /** The currency of the phone's region, if known. */
  regionCurrency: string | null;
  location: LocationProvider;
  shareSheet: ShareSheet;
  datePicker: DatePicker;
  MapSurface: ComponentType<MapSurfaceProps>;
  pickImage(source: ImageSource): Promise<ImagePick>;
  recognizeText(imageUri: string, script: TextScript): Promise<TextLine[]>;
  /** Reads a bundled file, given the value that importing it yields. */
  readAssetAsBase64(assetModule: number): Promise<string>;
  /** Reports the deep link that launched the app, and each later one. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}
