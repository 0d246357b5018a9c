import type { ImagePick, ImageSource } from '@waypurse/app/src/platform/platform';

import { useSwitches } from './switches';
import { drawSampleReceipt } from '../samples/receipt';

export async function pickImage(source: ImageSource): Promise<ImagePick> {
  if (useSwitches.getState().usesSampleReceipt)
    return { status: 'picked', uri: drawSampleReceipt(new Date()) };
  if (source === 'camera' && (await navigator.permissions.query({ name: 'camera' })).state === 'denied')
    return { status: 'denied' };

  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  if (source === 'camera') input.capture = 'environment';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
}
