import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './src/App';
import { createNativePlatform } from './src/platform/native/nativePlatform';

void preventAutoHideAsync();

const platform = createNativePlatform();

function Root(): ReactElement {
  return <App platform={platform} />;
}

registerRootComponent(Root);
