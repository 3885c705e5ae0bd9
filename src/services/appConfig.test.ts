import Constants from 'expo-constants';

import { readAppConfig } from './appConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

function setExtra(extra: Record<string, unknown>): void {
  Constants.expoConfig = { name: 'Fairmile', slug: 'fairmile', extra };
}

it('reads the backend URL and the Open-Meteo key', () => {
  setExtra({ backendUrl: 'https://backend.example', openMeteoApiKey: 'key', eas: {} });

  expect(readAppConfig()).toEqual({
    backendUrl: 'https://backend.example',
    openMeteoApiKey: 'key',
  });
});

it('needs no Open-Meteo key', () => {
  setExtra({ backendUrl: 'http://localhost:8080' });

  expect(readAppConfig()).toEqual({ backendUrl: 'http://localhost:8080' });
});

it.each([undefined, '', 'localhost:8080', 'https://'])(
  'names BACKEND_URL when backendUrl is %p',
  (backendUrl) => {
    setExtra({ backendUrl });

    expect(readAppConfig).toThrow('Check BACKEND_URL');
  },
);
