import type { TextLine } from '@waypurse/core/receipts/types';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

const RECOGNITION_WIDTH = 1200;

let workerPromise: Promise<Worker> | undefined;

async function startWorker(): Promise<Worker> {
  const vendorUrl = `${location.origin}/vendor`;
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: `${vendorUrl}/worker.min.js`,
    corePath: `${vendorUrl}/tesseract-core-simd-lstm.wasm.js`,
    langPath: vendorUrl,
    // A failed job also rejects its own promise. Without a handler it would be thrown a second time, uncaught.
    errorHandler: () => undefined,
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK, debug_file: '/dev/null' });
  return worker;
}

/** Decodes the picture upright, at a width where a receipt's print is large enough for Tesseract. */
async function drawForRecognition(imageUri: string): Promise<HTMLCanvasElement> {
  const blob = await (await fetch(imageUri)).blob();
  const bitmap = await createImageBitmap(blob, { resizeWidth: RECOGNITION_WIDTH, resizeQuality: 'high' });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width,
    height: bitmap.height,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas;
}

/** Stands in for ML Kit with Tesseract's English model, so it reads Latin script only. */
export async function recognizeText(imageUri: string): Promise<TextLine[]> {
  const worker = await (workerPromise ??= startWorker());
  const { data } = await worker.recognize(
    await drawForRecognition(imageUri),
    { rotateAuto: true },
    { blocks: true },
  );
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ text, bbox }) => ({
      text: text.trim(),
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    }));
}
