/** Removes the globals that Node has and Hermes lacks, so that code which needs one fails here as on a phone. */
import { Platform } from 'react-native';

for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
if (Platform.OS === 'ios') Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(globalThis, 'crypto');
