import TextRecognition from '@react-native-ml-kit/text-recognition';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  type PermissionResponse,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { getCurrentPositionAsync, getLastKnownPositionAsync, type LocationObject } from 'expo-location';

import { pickImage } from '../../../app/src/platform/native/imagePicker';
import { deviceLocation } from '../../../app/src/platform/native/location';
import { recognizeText } from '../../../app/src/platform/native/textRecognition';
import { stubPickedImage, stubRecognizedLines } from '../support/deviceStubs';

function stubCameraPermission(granted: boolean): void {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

describe('pickImage', () => {
  beforeEach(() => stubCameraPermission(true));

  it.each([
    ['camera', launchCameraAsync],
    ['library', launchImageLibraryAsync],
  ] as const)('reports a cancelled %s', async (source, launchPicker) => {
    jest.mocked(launchPicker).mockResolvedValue({ canceled: true, assets: null });
    expect(await pickImage(source)).toEqual({ status: 'cancelled' });
  });

  it('reports a denied camera', async () => {
    stubPickedImage(1000);
    stubCameraPermission(false);
    expect(await pickImage('camera')).toEqual({ status: 'denied' });
  });

  it('returns a re-encoded picture from the library while the camera is denied', async () => {
    const { jpegUri } = stubPickedImage(1000);
    stubCameraPermission(false);
    expect(await pickImage('library')).toEqual({ status: 'picked', uri: jpegUri });
  });

  it('reports refused storage access as a denied camera', async () => {
    jest
      .mocked(launchCameraAsync)
      .mockRejectedValue(Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }));
    expect(await pickImage('camera')).toEqual({ status: 'denied' });
  });

  it('rethrows any other failure', async () => {
    jest.mocked(launchCameraAsync).mockRejectedValue(new Error('camera unavailable'));
    await expect(pickImage('camera')).rejects.toThrow('camera unavailable');
  });

  it.each([
    [3024, [[{ width: 2000 }]]],
    [800, []],
  ])('limits a picture %i pixels wide to 2,000 without enlarging it', async (width, expectedCalls) => {
    const { resize } = stubPickedImage(width);
    await pickImage('camera');
    expect(resize.mock.calls).toEqual(expectedCalls);
  });
});

describe('recognizeText', () => {
  it("passes the script by ML Kit's name", async () => {
    stubRecognizedLines([]);
    await recognizeText('file:///receipt.jpg', 'japanese');
    expect(TextRecognition.recognize).toHaveBeenLastCalledWith('file:///receipt.jpg', 'Japanese');
  });

  it('places a line without a frame under the previous one', async () => {
    const frame = { left: 10, top: 100, width: 200, height: 30 };
    stubRecognizedLines([{ text: 'Pie', frame }, { text: 'Ale' }]);
    expect(await recognizeText('file:///receipt.jpg', 'latin')).toEqual([
      { text: 'Pie', ...frame },
      { text: 'Ale', ...frame, top: 130 },
    ]);
  });
});

describe('getCurrentPosition', () => {
  const createFix = (latitude: number) =>
    ({ coords: { latitude, longitude: -9, accuracy: 5 } }) as LocationObject;

  it.each([
    ['a recent fix', createFix(38), 38],
    ['a new fix when there is no recent one', null, 41],
  ])('returns the coordinates of %s', async (_, recentFix, latitude) => {
    jest.mocked(getLastKnownPositionAsync).mockResolvedValue(recentFix);
    jest.mocked(getCurrentPositionAsync).mockResolvedValue(createFix(41));
    expect(await deviceLocation.getCurrentPosition()).toEqual({ latitude, longitude: -9 });
  });
});
