import { writeFile } from 'node:fs/promises';

import { NEW_APPLICANT } from '../seed/accounts';

import { renderIdBack, renderIdFront } from './id-card';
import { renderSelfie } from './portrait';
import { renderShopfront } from './shopfront';

const images = {
  'id-front.jpg': renderIdFront(NEW_APPLICANT),
  'id-back.jpg': renderIdBack(NEW_APPLICANT),
  'selfie.jpg': renderSelfie(NEW_APPLICANT.appearance),
  'shopfront.jpg': renderShopfront(),
};

for (const [fileName, bytes] of Object.entries(images)) {
  await writeFile(`dev/photos/images/${fileName}`, bytes);
  console.log(`Wrote dev/photos/images/${fileName}`);
}
