import * as v from 'valibot';

import { resolveTimeZone } from '../time/zones';
import { PLACE_KINDS } from './model';

// These validate both the server's responses and the copies stored on the phone.

const coordinateEntries = {
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
};

const nonNegativeInteger = v.pipe(v.number(), v.integer(), v.minValue(0));

export const placeSuggestionsSchema = v.array(
  v.pipe(
    v.object({
      ...coordinateEntries,
      name: v.string(),
      region: v.string(),
      // A newer server may add kinds, and the kind only selects an icon.
      kind: v.fallback(v.picklist(PLACE_KINDS), 'coordinates'),
      timeZone: v.string(),
    }),
    v.transform((place) => ({ ...place, timeZone: resolveTimeZone(place.timeZone, place.lon) })),
  ),
);

export const routeSchema = v.object({
  // A character from ? to ^ ends a value, so any other last character means truncation.
  polyline: v.pipe(v.string(), v.regex(/^[?-~]+[?-^]$/)),
  distanceMeters: nonNegativeInteger,
  durationSeconds: nonNegativeInteger,
  landmarks: v.array(
    v.object({
      ...coordinateEntries,
      kind: v.picklist(['pass', 'tunnel']),
      name: v.nullable(v.string()),
      elevationMeters: v.nullable(v.number()),
      distanceMeters: nonNegativeInteger,
    }),
  ),
});
