import { CITIES } from '@/domain/cities';
import type { Coordinates } from '@/domain/geo';

const KM_PER_LATITUDE_DEGREE = 111.19493;

/** The center of Delhi NCR, and the default location of an online worker. */
export const CENTER = CITIES.delhi_ncr.center;

/** Returns the point `distanceKm` north of `origin`. A negative distance is south. */
export function getPointAtKm(distanceKm: number, origin: Coordinates = CENTER): Coordinates {
  return { lat: origin.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: origin.lng };
}
