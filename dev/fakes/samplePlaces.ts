import type { PlaceSuggestion } from '../../src/lib/trip/model';
import type { PlaceService } from '../../src/services/placeService';

function createTown(name: string, state: string, lat: number, lon: number): PlaceSuggestion {
  return {
    name,
    lat,
    lon,
    region: `${state}, United States`,
    kind: 'town',
    timeZone: 'America/Denver',
  };
}

export const SAMPLE_PLACES = {
  aspen: createTown('Aspen', 'Colorado', 39.1911, -106.8175),
  boulder: createTown('Boulder', 'Colorado', 40.015, -105.2705),
  denver: createTown('Denver', 'Colorado', 39.7392, -104.9903),
  durango: createTown('Durango', 'Colorado', 37.2753, -107.8801),
  frisco: createTown('Frisco', 'Colorado', 39.5744, -106.0975),
  glenwoodSprings: createTown('Glenwood Springs', 'Colorado', 39.5505, -107.3248),
  grandJunction: createTown('Grand Junction', 'Colorado', 39.0639, -108.5506),
  grandLake: createTown('Grand Lake', 'Colorado', 40.2522, -105.8231),
  moab: createTown('Moab', 'Utah', 38.5733, -109.5498),
  ouray: createTown('Ouray', 'Colorado', 38.0228, -107.6714),
  springdale: createTown('Springdale', 'Utah', 37.1889, -112.9986),
  vail: createTown('Vail', 'Colorado', 39.6403, -106.3742),
};

/** Searches SAMPLE_PLACES by prefix. */
export const samplePlaceService: PlaceService = {
  async searchPlaces(query) {
    const places = Object.values(SAMPLE_PLACES);
    return {
      ok: true,
      value: places.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase())),
    };
  },
};
