import { create as createHttpClient } from 'axios';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { NativeMapView } from './src/components/map/NativeMapView';
import { NativeDateTimePicker } from './src/components/pickers/NativeDateTimePicker';
import { readAppConfig } from './src/services/appConfig';
import { registerBackgroundRefresh } from './src/services/backgroundRefresh';
import { createDeviceServices } from './src/services/deviceServices';
import { createPlaceService } from './src/services/placeService';
import { createRoutingService } from './src/services/routingService';
import { createWeatherService } from './src/services/weatherService';
import { createStores } from './src/stores/createStores';
import { registerWidgets } from './src/widgets/registerWidgets';

void preventAutoHideAsync();

const { backendUrl, openMeteoApiKey } = readAppConfig();
const backendClient = createHttpClient({ baseURL: backendUrl });
const deviceServices = createDeviceServices();

const stores = createStores({
  ...deviceServices,
  places: createPlaceService(backendClient),
  routing: createRoutingService(backendClient),
  weather: createWeatherService(createHttpClient(), openMeteoApiKey),
  widget: registerWidgets(deviceServices),
});
const views = { MapView: NativeMapView, DateTimePicker: NativeDateTimePicker };

void registerBackgroundRefresh(() => stores.lifecycle.loadAndRefresh());
registerRootComponent(() => createElement(App, { stores, views }));
