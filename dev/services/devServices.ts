import { createDeviceServices } from '../../src/services/deviceServices';
import type { Services } from '../../src/services/services';
import { previewWidgetService } from '../widget/previewWidgetService';
import {
  addDistanceUnit,
  createDevClock,
  createDevNetwork,
  devLocation,
  openDevDatabase,
} from './deviceStandIns';
import { createDevBackend, createDevWeather } from './httpStandIns';

/** The real services, each behind a thin layer that the dev menu controls. */
export function createDevServices(): Services {
  const device = createDeviceServices();
  const clock = createDevClock(device.clock);
  return {
    ...device,
    ...createDevBackend(),
    clock,
    weather: createDevWeather(clock),
    network: createDevNetwork(device.network),
    location: devLocation,
    getLocale: () => addDistanceUnit(device.getLocale()),
    openDatabase: () => openDevDatabase(device.openDatabase),
    widget: previewWidgetService,
  };
}
