import type { ShareSheet } from '@waypurse/app/src/platform/platform';
import { toBlob } from 'html-to-image';
import { create } from 'zustand';

interface SharedItem {
  kind: 'text' | 'report' | 'image';
  fileName: string;
  url: string;
  text?: string;
}

const MAX_PREVIEW_LENGTH = 20_000;

export const useSharedItem = create<{ item: SharedItem | null }>(() => ({ item: null }));

export function closeSharedItem(): void {
  URL.revokeObjectURL(useSharedItem.getState().item?.url ?? '');
  useSharedItem.setState({ item: null });
}

async function showItem(
  kind: SharedItem['kind'],
  fileName: string,
  blob: Blob,
  text?: string,
): Promise<void> {
  useSharedItem.setState({
    item: { kind, fileName, url: URL.createObjectURL(blob), text: text?.slice(0, MAX_PREVIEW_LENGTH) },
  });
}

export const dialogShareSheet: ShareSheet = {
  shareText: (text) => showItem('text', 'Message.txt', new Blob([text], { type: 'text/plain' }), text),
  shareCsv: (fileName, csv) => showItem('text', fileName, new Blob([csv], { type: 'text/csv' }), csv),
  sharePdf: (fileName, html) => showItem('report', fileName, new Blob([html], { type: 'text/html' })),
  async shareSnapshot(fileName, view, { width }) {
    // In react-native-web a view's ref is its DOM element.
    const element = view as unknown as HTMLElement;
    const image = await toBlob(element, { pixelRatio: width / element.offsetWidth });
    if (!image) throw new Error('the browser could not encode the snapshot');
    await showItem('image', fileName, image);
  },
};
