import { z } from 'zod';

import { AppError } from '@/domain/errors';

import { defineCallable } from '../callable';
import { idSchema } from '../schemas';

import { assertKeyOwner } from './uploads';

export const getMediaUrl = defineCallable({
  name: 'getMediaUrl',
  roles: ['worker', 'reviewer'],
  schema: z.object({ key: idSchema }),
  async handle({ key }, { callerId, role, services }) {
    if (role === 'worker') assertKeyOwner(key, callerId);

    const url = await services.mediaStore.getUrl(key);
    if (url === null) throw new AppError('not_found', `media key ${key} is not stored`);
    return { url };
  },
});
