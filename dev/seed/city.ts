import { CITIES, type CityId } from '@/domain/cities';

export const SEED_CITY: CityId = 'delhi_ncr';

/** Connaught Place. */
export const SEED_CENTER = CITIES[SEED_CITY].center;
