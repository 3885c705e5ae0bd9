import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';

import { App } from '../src/App';
import { createStores, type Stores } from '../src/stores/createStores';
import { devSettings } from './devSettings';
import { DevOverlay } from './menu/DevOverlay';
import { devLinks } from './services/devLinks';
import { createDevServices } from './services/devServices';
import { devViews } from './views/devViews';

async function createDevStores(): Promise<Stores> {
  await devSettings.persist.rehydrate();
  return createStores(createDevServices());
}

const storesPromise = createDevStores();

function DevApp(): ReactElement | null {
  const [stores, setStores] = useState<Stores | null>(null);
  useEffect(() => void storesPromise.then(setStores), []);
  if (!stores) return null;
  return (
    <App stores={stores} views={devViews} links={devLinks}>
      <DevOverlay />
    </App>
  );
}

registerRootComponent(DevApp);
