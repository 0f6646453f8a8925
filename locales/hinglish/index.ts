import type { en } from '../en';

import { accountTexts } from './account';
import { commonTexts } from './common';
import { errorsTexts } from './errors';
import { newTaskTexts } from './new-task';
import { reasonsTexts } from './reasons';
import { staffTexts } from './staff';
import { staffActionsTexts } from './staff-actions';
import { supportTexts } from './support';
import { tasksTexts } from './tasks';
import { walletTexts } from './wallet';

export const hinglish: typeof en = {
  ...accountTexts,
  ...commonTexts,
  ...errorsTexts,
  ...newTaskTexts,
  ...reasonsTexts,
  ...staffTexts,
  ...staffActionsTexts,
  ...supportTexts,
  ...tasksTexts,
  ...walletTexts,
};
