import { type Coordinates, getDistanceKm } from './geo';
import type { Language } from './languages';

export const CITY_IDS = [
  'delhi_ncr',
  'mumbai',
  'bengaluru',
  'hyderabad',
  'pune',
  'jaipur',
] as const;
export type CityId = (typeof CITY_IDS)[number];

export interface City {
  names: Record<Language, string>;
  center: Coordinates;
  radiusKm: number;
}

export const CITIES: Record<CityId, City> = {
  delhi_ncr: {
    names: { en: 'Delhi NCR', hi: 'दिल्ली एनसीआर', hinglish: 'Delhi NCR' },
    center: { lat: 28.6315, lng: 77.2167 },
    radiusKm: 45,
  },
  mumbai: {
    names: { en: 'Mumbai', hi: 'मुंबई', hinglish: 'Mumbai' },
    center: { lat: 19.076, lng: 72.8777 },
    radiusKm: 35,
  },
  bengaluru: {
    names: { en: 'Bengaluru', hi: 'बेंगलुरु', hinglish: 'Bengaluru' },
    center: { lat: 12.9716, lng: 77.5946 },
    radiusKm: 30,
  },
  hyderabad: {
    names: { en: 'Hyderabad', hi: 'हैदराबाद', hinglish: 'Hyderabad' },
    center: { lat: 17.385, lng: 78.4867 },
    radiusKm: 30,
  },
  pune: {
    names: { en: 'Pune', hi: 'पुणे', hinglish: 'Pune' },
    center: { lat: 18.5204, lng: 73.8567 },
    radiusKm: 25,
  },
  jaipur: {
    names: { en: 'Jaipur', hi: 'जयपुर', hinglish: 'Jaipur' },
    center: { lat: 26.9124, lng: 75.7873 },
    radiusKm: 20,
  },
};

export function isInCity(cityId: CityId, point: Coordinates): boolean {
  const { center, radiusKm } = CITIES[cityId];
  return getDistanceKm(center, point) <= radiusKm;
}
