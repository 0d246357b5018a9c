import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import type { TextScript } from '@waypurse/core/receipts/script';
import type { TextLine } from '@waypurse/core/receipts/types';

const ML_KIT_SCRIPTS: Record<TextScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  japanese: TextRecognitionScript.JAPANESE,
  chinese: TextRecognitionScript.CHINESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

const FALLBACK_LINE_HEIGHT = 20;

export async function recognizeText(imageUri: string, script: TextScript): Promise<TextLine[]> {
  const { blocks } = await TextRecognition.recognize(imageUri, ML_KIT_SCRIPTS[script]);
  let previousFrame = { left: 0, top: 0, width: FALLBACK_LINE_HEIGHT, height: FALLBACK_LINE_HEIGHT };
  return blocks
    .flatMap((block) => block.lines)
    .map(({ text, frame }) => {
      // A frame is optional. A line without one is placed under the line before it.
      previousFrame = frame ?? { ...previousFrame, top: previousFrame.top + previousFrame.height };
      return { text, ...previousFrame };
    });
}
