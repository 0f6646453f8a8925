import { createCanvas, GlobalFonts, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

export type Context = SKRSContext2D;
export type Rectangle = [x: number, y: number, width: number, height: number];

const JPEG_QUALITY = 82;
const FONT_FILES = {
  Geist: '@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf',
  Devanagari: '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
};

for (const [family, file] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(require.resolve(file), family);
}

export function renderJpeg(
  width: number,
  height: number,
  draw: (context: Context) => void,
): Buffer {
  const canvas = createCanvas(width, height);
  draw(canvas.getContext('2d'));
  return canvas.encodeSync('jpeg', JPEG_QUALITY);
}

export function fillRectangle(
  context: Context,
  color: string,
  rectangle: Rectangle,
  radius = 0,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(...rectangle, radius);
  context.fill();
}

export function fillGradient(
  context: Context,
  topColor: string,
  bottomColor: string,
  rectangle: Rectangle,
): void {
  const [, y, , height] = rectangle;
  const gradient = context.createLinearGradient(0, y, 0, y + height);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  context.fillStyle = gradient;
  context.fillRect(...rectangle);
}

export function fillEllipse(
  context: Context,
  color: string,
  [x, y, radiusX, radiusY]: [x: number, y: number, radiusX: number, radiusY: number],
): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillPath(context: Context, color: string, svgPath: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(svgPath));
}

export function fillText(
  context: Context,
  color: string,
  text: string,
  [x, y, fontSize]: [x: number, y: number, fontSize: number],
): void {
  context.fillStyle = color;
  context.font = `${fontSize}px ${Object.keys(FONT_FILES).join(', ')}`;
  context.fillText(text, x, y);
}
