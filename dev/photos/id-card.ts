import type { CalendarDate } from '@/domain/time';
import { type IdType, maskIdNumber } from '@/domain/verification';

import { type Context, fillGradient, fillRectangle, fillText, renderJpeg } from './canvas';
import { type Appearance, drawPortrait } from './portrait';

export interface CardHolder {
  name: string;
  dob: CalendarDate;
  idType: IdType;
  idNumber: string;
  appearance: Appearance;
}

const IMAGE_SIZE = 1100;
const CARD_WIDTH = 760;
const CARD_HEIGHT = 480;
const TEXT_COLOR = '#1c2433';
const LABEL_COLOR = '#6b7486';
const ACCENT_COLOR = '#1f5f8b';

/** The card has a generic design, so that it resembles no real document. */
function renderCard(drawContent: (context: Context) => void): Buffer {
  return renderJpeg(IMAGE_SIZE, IMAGE_SIZE, (context) => {
    fillGradient(context, '#a87c55', '#825a3a', [0, 0, IMAGE_SIZE, IMAGE_SIZE]);
    for (let y = 90; y < IMAGE_SIZE; y += 184)
      fillRectangle(context, '#00000022', [0, y, IMAGE_SIZE, 4]);

    context.translate(IMAGE_SIZE / 2, IMAGE_SIZE / 2);
    context.rotate(-0.025);
    context.translate(-CARD_WIDTH / 2, -CARD_HEIGHT / 2);
    fillRectangle(context, '#00000038', [6, 12, CARD_WIDTH, CARD_HEIGHT], 30);
    fillRectangle(context, '#f8f8f3', [0, 0, CARD_WIDTH, CARD_HEIGHT], 30);
    context.clip();
    fillRectangle(context, ACCENT_COLOR, [0, 0, CARD_WIDTH, 88]);
    fillText(context, '#ffffff', 'पहचान पत्र  ·  IDENTITY CARD', [36, 57, 34]);
    drawContent(context);

    fillRectangle(context, '#fbe3df', [0, 416, CARD_WIDTH, 64]);
    context.textAlign = 'center';
    fillText(context, '#b3261e', 'SPECIMEN  ·  NOT A REAL DOCUMENT', [CARD_WIDTH / 2, 457, 26]);
  });
}

function drawField(context: Context, label: string, value: string, x: number, y: number): void {
  fillText(context, LABEL_COLOR, label, [x, y, 22]);
  fillText(context, TEXT_COLOR, value, [x, y + 40, 36]);
}

export function renderIdFront({ name, dob, idType, idNumber, appearance }: CardHolder): Buffer {
  return renderCard((context) => {
    fillRectangle(context, '#d9e6f0', [36, 120, 230, 266]);
    drawPortrait(context, appearance, [24, 132, 254]);
    drawField(context, 'नाम / Name', name, 300, 146);
    drawField(context, 'जन्म तिथि / Date of birth', dob.split('-').reverse().join('/'), 300, 240);
    drawField(
      context,
      'संख्या / Number',
      idType === 'aadhaar' ? maskIdNumber(idNumber) : idNumber,
      300,
      334,
    );
  });
}

export function renderIdBack({ name }: CardHolder): Buffer {
  return renderCard((context) => {
    drawField(context, 'पता / Address', name, 36, 140);
    fillText(context, TEXT_COLOR, '12, Example Lane, Paharganj', [36, 224, 30]);
    fillText(context, TEXT_COLOR, 'New Delhi 110055', [36, 264, 30]);
    for (let barIndex = 0; barIndex < 57; barIndex += 1) {
      fillRectangle(context, TEXT_COLOR, [
        36 + barIndex * 12,
        304,
        2 + (barIndex ** 2 % 13) * 0.6,
        80,
      ]);
    }
  });
}
