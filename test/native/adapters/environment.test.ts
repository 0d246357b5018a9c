import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';

import { selectFormatLocale } from '../../../app/src/platform/formatLocale';
import { createNativePlatform } from '../../../app/src/platform/native/nativePlatform';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));

const LOCAL_API_URL = 'http://localhost:3000';

describe('the server address', () => {
  const replacedProperties: jest.ReplaceProperty<unknown>[] = [];

  function stubBuild(apiUrl: string, isDevelopment: boolean): void {
    replacedProperties.push(
      jest.replaceProperty(Constants.expoConfig!, 'extra', { apiUrl }),
      jest.replaceProperty(globalThis as unknown as { __DEV__: boolean }, '__DEV__', isDevelopment),
    );
  }

  afterEach(() => replacedProperties.splice(0).forEach((property) => property.restore()));

  it('may be http in a development build', () => {
    stubBuild(LOCAL_API_URL, true);
    expect(createNativePlatform().http.defaults.baseURL).toBe(LOCAL_API_URL);
  });

  it('is required in a development build', () => {
    stubBuild('', true);
    expect(createNativePlatform).toThrow("WAYPURSE_API_URL must be the server's http or https address");
  });

  it('must be https in a release build', () => {
    stubBuild(LOCAL_API_URL, false);
    expect(createNativePlatform).toThrow("WAYPURSE_API_URL must be the server's https address");
  });
});

describe('the network monitor', () => {
  function emitState(isConnected: boolean, isInternetReachable: boolean | null): void {
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    listener({ isConnected, isInternetReachable } as NetInfoState);
  }

  it('checks reachability against the API server', () => {
    createNativePlatform();
    expect(NetInfo.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({
        reachabilityUrl: 'https://api.example.com/health',
        useNativeReachability: false,
      }),
    );
  });

  it.each([
    [true, null, true],
    [true, false, false],
    [false, null, false],
  ])(
    'with isConnected %s and isInternetReachable %s, isOnline is %s',
    (isConnected, isInternetReachable, expected) => {
      const { network } = createNativePlatform();
      emitState(isConnected, isInternetReachable);
      expect(network.isOnline()).toBe(expected);
    },
  );

  it('notifies once for repeated events of one change', () => {
    const listener = jest.fn();
    createNativePlatform().network.subscribe(listener);
    emitState(false, null);
    emitState(false, false);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

it('reports the launch link and later ones', () => {
  const listener = jest.fn();
  jest.mocked(Linking.getLinkingURL).mockReturnValue('waypurse://code/verify/111111');
  createNativePlatform().subscribeToLinks(listener);
  const [, emitLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  emitLink({ url: 'waypurse://code/reset/222222' });
  expect(listener.mock.calls.flat()).toEqual([
    'waypurse://code/verify/111111',
    'waypurse://code/reset/222222',
  ]);
});

it.each([
  ['en-US', 'US', '.', 'en-US'],
  ['de-DE', 'AT', ',', 'de-DE'],
  ['en-US', 'DE', ',', 'en-DE'],
  ['de-DE', 'CH', '.', 'de-CH'],
  ['en-US', 'BR', ',', 'en-DE'],
  ['fr-FR', 'JP', '.', 'en-GB'],
  ['fr-FR', null, null, 'fr-FR'],
])(
  'formats for language %s, region %s and decimal mark %j in %s',
  (languageTag, regionCode, decimalSeparator, expected) => {
    expect(
      selectFormatLocale({
        languageTag,
        languageCode: languageTag.slice(0, 2),
        regionCode,
        decimalSeparator,
      }),
    ).toBe(expected);
  },
);
