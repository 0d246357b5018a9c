import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18next } from '../../../app/src/i18n/i18n';
import { selectMapSurface } from '../../../app/src/platform/native/mapSurfaces';

const REGION = { latitude: 38.7, longitude: -9.1, latitudeDelta: 1, longitudeDelta: 1 };

export function renderMap({ hasMapsKey }: { hasMapsKey: boolean }): void {
  const MapSurface = selectMapSurface(hasMapsKey);
  render(
    <I18nextProvider i18n={i18next}>
      <MapSurface targetRegion={REGION} markers={[]} isDark={false} bottomInset={0} />
    </I18nextProvider>,
  );
}
