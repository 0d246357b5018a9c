import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '../platform';

/** In points. iOS takes the margins from here and Android from the report's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

/** Replaces the previous export of the same format. The others stay, since their receivers may read them late. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports', Paths.extname(fileName).slice(1));
  if (directory.exists) directory.delete();
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

async function moveToExportFile(sourceUri: string, fileName: string): Promise<string> {
  const file = prepareExportFile(fileName);
  await new File(sourceUri).move(file);
  return file.uri;
}

export const systemShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareCsv(fileName, csv) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(new TextEncoder().encode(csv));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    await shareAsync(await moveToExportFile(uri, fileName), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
  async shareSnapshot(fileName, view, { width, height }) {
    // view-shot takes the size in points on iOS and in pixels on Android, and only Android returns a file URI.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const path = await captureRef(view, { format: 'png', width: width / scale, height: height / scale });
    const uri = Platform.OS === 'ios' ? `file://${path}` : path;
    await shareAsync(await moveToExportFile(uri, fileName), { mimeType: 'image/png', UTI: 'public.png' });
  },
};
