import {
  type Context,
  fillEllipse,
  fillGradient,
  fillPath,
  fillRectangle,
  fillText,
  renderJpeg,
} from './canvas';

const PACKET_COLORS = ['#e4572e', '#f3c13a', '#2e86ab', '#f6f1e7', '#4c9f70', '#d1477a', '#f08a24'];
const GRAIN_COLORS = ['#f6efdc', '#efb93c', '#d9693b'];

function drawWall(context: Context): void {
  fillGradient(context, '#f1dcb4', '#dfc08d', [0, 0, 1200, 1000]);
  for (const x of [170, 510, 850]) {
    fillRectangle(context, '#fbf3e0', [x - 14, 0, 208, 164]);
    for (const offset of [0, 93]) fillRectangle(context, '#3f7f86', [x + offset, 0, 87, 148]);
    for (let y = 14; y < 140; y += 22) fillRectangle(context, '#00000026', [x, y, 180, 5]);
  }
  fillRectangle(context, '#c9a771', [0, 196, 1200, 18]);
}

function drawShelves(context: Context): void {
  fillGradient(context, '#33261e', '#5b4433', [140, 420, 920, 560]);
  for (const [shelfIndex, y] of [640, 740, 840].entries()) {
    for (let column = 0; column < 17; column += 1) {
      const variant = (Math.floor(column / 2) * 3 + shelfIndex * 2) % PACKET_COLORS.length;
      const height = 56 + (variant % 3) * 9;
      const x = 162 + column * 52;
      fillRectangle(context, PACKET_COLORS[variant] ?? 'white', [x, y - height, 44, height], 6);
      fillRectangle(context, '#ffffffb0', [x + 8, y - 40, 28, 18], 4);
    }
    fillRectangle(context, '#b98a56', [140, y, 920, 14]);
  }
}

function drawSignAndAwning(context: Context): void {
  fillRectangle(context, '#f3c13a', [110, 250, 980, 190], 12);
  fillRectangle(context, '#17457a', [120, 260, 960, 170], 8);
  context.textAlign = 'center';
  fillText(context, '#ffe08a', 'शर्मा जनरल स्टोर', [600, 356, 78]);
  fillText(context, '#ffffff', 'SHARMA GENERAL STORE', [600, 408, 36]);
  for (let stripeIndex = 0; stripeIndex < 12; stripeIndex += 1) {
    const outline = `M${120 + stripeIndex * 80} 440h80L${160 + stripeIndex * 88} 512a44 30 0 0 1 -88 0Z`;
    fillPath(context, stripeIndex % 2 === 0 ? '#cf3f34' : '#fdf6ea', outline);
  }
}

function drawPavement(context: Context): void {
  fillGradient(context, '#bdb6ab', '#9b948a', [0, 980, 1200, 150]);
  fillRectangle(context, '#55565c', [0, 1130, 1200, 70]);
  for (let x = 0; x < 1200; x += 240) fillRectangle(context, '#e9c443', [x, 1120, 120, 28]);
  for (let x = 120; x < 1200; x += 240) fillRectangle(context, '#2b2b2e', [x, 1120, 120, 28]);
}

function drawCounter(context: Context): void {
  fillRectangle(context, '#2f7f79', [590, 860, 470, 160]);
  fillRectangle(context, '#e8d5b0', [574, 846, 502, 24], 6);
  for (const [index, color] of GRAIN_COLORS.entries()) {
    fillRectangle(context, '#ffffff22', [612 + index * 147, 892, 132, 106], 6);
    const x = 150 + index * 138;
    fillRectangle(context, '#c8a56f', [x, 892, 126, 140], 26);
    fillEllipse(context, color, [x + 63, 894, 54, 32]);
    fillRectangle(context, '#ad8850', [x - 3, 892, 132, 34], 14);
  }
}

export function renderShopfront(): Buffer {
  return renderJpeg(1200, 1200, (context) => {
    drawWall(context);
    drawShelves(context);
    drawSignAndAwning(context);
    drawPavement(context);
    drawCounter(context);
  });
}
