import TextRecognition, {
  type TextLine,
  type TextRecognitionResult,
} from '@react-native-ml-kit/text-recognition';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';

export function writeCacheFile(fileName: string, content: string): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

export function stubDownloadedAsset(content: string): void {
  const localUri = writeCacheFile('asset.ttf', content).uri;
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    return Object.assign(this, { localUri, downloaded: true });
  });
}

export function stubPrintedPdf(content: string): void {
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: writeCacheFile('print.pdf', content).uri, numberOfPages: 1 });
}

/** Makes both pickers return a picture that is `width` pixels wide. */
export function stubPickedImage(width: number) {
  const result = {
    canceled: false as const,
    assets: [{ uri: 'file:///original.heic', width, height: 4000 }],
  };
  jest.mocked(launchCameraAsync).mockResolvedValue(result);
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);

  const jpegUri = writeCacheFile('upright.jpg', 'JPEG').uri;
  const image = { saveAsync: async () => ({ uri: jpegUri }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as unknown as ImageManipulatorContext);
  return { jpegUri, resize: context.resize };
}

export function stubRecognizedLines(lines: Pick<TextLine, 'text' | 'frame'>[]): void {
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ blocks: [{ lines }] } as TextRecognitionResult);
}
