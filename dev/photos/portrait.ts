import {
  type Context,
  fillEllipse,
  fillGradient,
  fillPath,
  fillRectangle,
  renderJpeg,
} from './canvas';

export interface Appearance {
  skinColor: string;
  shirtColor: string;
  hasLongHair?: boolean;
  hasMoustache?: boolean;
}

const PORTRAIT_SIZE = 400;
const HAIR_COLOR = '#221a1a';
const SHADOW_COLOR = '#40140a30';

function drawFace(context: Context, { skinColor, hasMoustache }: Appearance): void {
  for (const x of [122, 278]) fillEllipse(context, skinColor, [x, 172, 13, 21]);
  fillPath(context, skinColor, 'M122 140Q122 56 200 56T278 140Q280 266 200 272Q120 266 122 140Z');
  for (const x of [167, 233]) {
    fillEllipse(context, '#fbf7f2', [x, 166, 15, 8.5]);
    fillEllipse(context, HAIR_COLOR, [x, 166, 8, 8.5]);
    fillEllipse(context, '#ffffff', [x + 3, 163, 2, 2]);
    fillPath(context, HAIR_COLOR, `M${x - 21} 148q21 -17 42 0q-21 -6 -42 0Z`);
  }
  fillPath(context, SHADOW_COLOR, 'M199 168L185 204Q200 215 215 204Q200 206 195 201Z');
  fillPath(context, '#8a3f38', 'M172 227Q200 233 228 227Q200 258 172 227Z');
  fillPath(context, '#fbf7f2', 'M179 230Q200 234 221 230Q200 244 179 230Z');
  if (hasMoustache)
    fillPath(context, HAIR_COLOR, 'M164 228Q180 206 200 215Q220 206 236 228Q200 224 164 228Z');
}

/** Draws a head and shoulders in the square with the top left corner `x`, `y`. */
export function drawPortrait(
  context: Context,
  appearance: Appearance,
  [x, y, size]: [x: number, y: number, size: number],
): void {
  const { skinColor, shirtColor, hasLongHair } = appearance;
  context.save();
  context.translate(x, y);
  context.scale(size / PORTRAIT_SIZE, size / PORTRAIT_SIZE);

  if (hasLongHair) fillPath(context, HAIR_COLOR, 'M100 150Q96 36 200 36T300 150L314 330H86Z');
  fillPath(context, shirtColor, 'M20 400Q26 326 92 312L166 288H234L308 312Q374 326 380 400Z');
  fillPath(context, '#ffffff55', 'M164 280L138 300L172 352L200 330L228 352L262 300L236 280Z');
  fillPath(context, skinColor, 'M166 240V290L200 332L234 290V240Z');
  fillPath(context, SHADOW_COLOR, 'M166 240V274Q200 300 234 274V240Z');
  drawFace(context, appearance);
  const hairline = hasLongHair
    ? 'M114 190Q100 44 200 44T286 190Q268 120 206 84Q140 116 114 190Z'
    : 'M120 164Q96 70 152 48Q196 20 250 46Q302 66 280 164L266 112Q206 122 150 98Q130 120 120 164Z';
  fillPath(context, HAIR_COLOR, hairline);
  context.restore();
}

export function renderSelfie(appearance: Appearance): Buffer {
  return renderJpeg(900, 1200, (context) => {
    fillGradient(context, '#e3ece6', '#b9cdc4', [0, 0, 900, 1200]);
    fillRectangle(context, '#8d6a4b', [690, 90, 260, 430], 8);
    for (const y of [110, 315]) fillGradient(context, '#cfe8fb', '#f4fafe', [710, y, 220, 185]);
    drawPortrait(context, appearance, [-80, 140, 1060]);
  });
}
