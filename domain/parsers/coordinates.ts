import isLatLong from 'validator/lib/isLatLong';

import type { Coordinates } from '../geo';

import { normalizeInput } from './normalize';
import { acceptValue, type ParseResult, rejectInput } from './parser';

const DEGREES = '(-?\\d{1,3}(?:\\.\\d+)?)';
const LINK_PAIR = `${DEGREES},[+ ]?${DEGREES}(?=$|[&#/?,;( ])`;
const SEXAGESIMAL = `(\\d{1,3})° ?([0-5]?\\d)['’′] ?([0-5]?\\d(?:\\.\\d+)?)(?:["”]|['’′]{2}) ?`;
const LATITUDE = `(?:lat(?:itude)? ?[:=]? ?)?${DEGREES}°?(?: ?N)?`;
const LONGITUDE = `(?:(?:lng|lon|long|longitude) ?[:=]? ?)?${DEGREES}°?(?: ?E)?`;

/** In priority order: a link's pin precedes `@`, which is only the center of the viewport. */
const DECIMAL_PATTERNS = [
  new RegExp(`^\\(?${LATITUDE}(?: ?, ?| )${LONGITUDE}\\)?$`, 'i'),
  new RegExp(`^.*!3d${DEGREES}!4d${DEGREES}`, 'i'),
  new RegExp(`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${LINK_PAIR}`, 'i'),
  new RegExp(`(?:/place/|/search/|^geo:|[?&]ll=)${LINK_PAIR}`, 'i'),
  new RegExp(`[?&]mlat=${DEGREES}&mlon=${DEGREES}`, 'i'),
  // The last stop of a route is its destination.
  new RegExp(`/${LINK_PAIR}(?:/@|/?$|/?\\?)`),
  new RegExp(`@${LINK_PAIR}`),
];
const SEXAGESIMAL_PATTERN = new RegExp(`^${SEXAGESIMAL}N,? ?${SEXAGESIMAL}E$`, 'i');

function convertToDegrees([degrees = 0, minutes = 0, seconds = 0]: number[]): number {
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
}

function findCoordinates(input: string): Coordinates | null {
  const parts = SEXAGESIMAL_PATTERN.exec(input)?.slice(1).map(Number);
  if (parts) return { lat: convertToDegrees(parts), lng: convertToDegrees(parts.slice(3)) };

  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(input)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Parses a latitude and longitude, as a maps app shows them or inside a maps link. */
export function parseCoordinates(text: string): ParseResult<Coordinates> {
  const input = normalizeInput(text).replace(/%(20|21|2b|2c|3a|40)/gi, decodeURIComponent);
  const point = findCoordinates(input);
  if (point === null) {
    const isLink = /https?:|goo\.gl/i.test(input);
    return rejectInput(isLink ? 'coordinates_missing_in_link' : 'coordinates_format');
  }
  const isValid = isLatLong(`${point.lat},${point.lng}`);
  return isValid ? acceptValue(point) : rejectInput('coordinates_format');
}
