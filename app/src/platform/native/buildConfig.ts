import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface BuildConfig {
  apiUrl: string;
  hasMapsKey: boolean;
}

/**
 * Reads the values that `app.config.ts` embedded. Gradle embeds them in a step that cannot tell a release from a
 * debug build, so the address is checked here as well.
 */
export function readBuildConfig(): BuildConfig {
  const extra = Constants.expoConfig?.extra;
  const apiUrl = String(extra?.apiUrl ?? '');
  const allowedSchemes = __DEV__ ? ['http', 'https'] : ['https'];
  if (!allowedSchemes.some((scheme) => apiUrl.startsWith(`${scheme}://`))) {
    throw new Error(
      `WAYPURSE_API_URL must be the server's ${allowedSchemes.join(' or ')} address, but this build has "${apiUrl}".`,
    );
  }
  return { apiUrl, hasMapsKey: extra?.hasMapsKey?.[Platform.OS] === true };
}
