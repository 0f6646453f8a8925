export interface Coordinates {
  lat: number;
  lng: number;
}

export interface DevicePosition extends Coordinates {
  /** Android reports a position that comes from a mock location app. */
  isMocked: boolean;
}

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

const MAX_JITTER_KM = 0.11;
const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between `from` and `to`. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latSine ** 2 + cosines * lngSine ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the box around a circle that crosses neither a pole nor the antimeridian. */
export function getBoundingBox(center: Coordinates, radiusKm: number): BoundingBox {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const lngSine = Math.sin(radiusRadians) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const latDelta = radiusRadians / RADIANS_PER_DEGREE;
  const lngDelta = Math.asin(Math.min(1, lngSine)) / RADIANS_PER_DEGREE;
  return {
    minLat: center.lat - latDelta,
    maxLat: center.lat + latDelta,
    minLng: center.lng - lngDelta,
    maxLng: center.lng + lngDelta,
  };
}

/** Rounds to three decimals (about 110 m), so that GPS jitter rarely changes a stored location. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

/** Keeps `stored` while `position` is near it: rounding alone alternates at a cell's border. */
export function suppressJitter(position: Coordinates, stored: Coordinates | null): Coordinates {
  return stored !== null && getDistanceKm(stored, position) < MAX_JITTER_KM ? stored : position;
}
