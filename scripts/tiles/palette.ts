type Rgb = [red: number, green: number, blue: number];

const BYTES_PER_PIXEL = 4;

function splitChannels(color: number): Rgb {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

/** `hexColor` has the form `#rrggbb`. */
export function parseColor(hexColor: string): Rgb {
  return splitChannels(parseInt(hexColor.slice(1), 16));
}

/** Returns `stepCount` evenly spaced colors between, and excluding, the two given colors. */
export function createGradient(startColor: string, endColor: string, stepCount: number): Rgb[] {
  const start = parseColor(startColor);
  const end = parseColor(endColor);
  return Array.from({ length: stepCount }, (_, index) => {
    const mixChannel = (channel: 0 | 1 | 2): number =>
      Math.round(
        start[channel] + ((end[channel] - start[channel]) * (index + 1)) / (stepCount + 1),
      );
    return [mixChannel(0), mixChannel(1), mixChannel(2)];
  });
}

function findNearestColor(palette: Rgb[], [red, green, blue]: Rgb): Rgb {
  const getDistance = (entry: Rgb): number =>
    Math.hypot(entry[0] - red, entry[1] - green, entry[2] - blue);
  return palette.reduce((nearest, entry) =>
    getDistance(entry) < getDistance(nearest) ? entry : nearest,
  );
}

/** Returns a copy of the opaque `rgbaPixels` in which each has the nearest color of `palette`. */
export function quantizePixels(rgbaPixels: Uint8ClampedArray, palette: Rgb[]): Buffer {
  const pixels = Buffer.from(rgbaPixels);
  const nearestColors = new Map<number, Rgb>();
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL) {
    const color = pixels.readUIntBE(offset, 3);
    const nearestColor =
      nearestColors.get(color) ?? findNearestColor(palette, splitChannels(color));
    nearestColors.set(color, nearestColor);
    pixels.set(nearestColor, offset);
  }
  return pixels;
}
