import { Platform } from 'react-native';

import type { TaskPoint } from '@/domain/task';

/** Also encodes parentheses, which delimit the label in a `geo:` URL. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

/** Returns the URL that shows a labelled pin at `point` in the phone's maps app. */
export function buildMapsUrl({ lat, lng, label }: TaskPoint): string {
  const coordinates = `${lat},${lng}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${encodeLabel(label)}`
    : `geo:${coordinates}?q=${coordinates}(${encodeLabel(label)})`;
}
