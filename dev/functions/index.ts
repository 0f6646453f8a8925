import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '@/functions/src/create-functions';
import { SCHEDULED_JOBS } from '@/functions/src/scheduled-jobs';

import { devServices } from './services';

module.exports = {
  ...createFunctions(() => devServices),

  // `onSchedule` does not fire in the emulator, so `npm run dev` requests this on a timer.
  runScheduledJobs: onRequest(async (_request, response) => {
    for (const job of Object.values(SCHEDULED_JOBS)) await job.run(new Date(), devServices);
    response.sendStatus(204);
  }),
};
