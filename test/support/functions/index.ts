import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '@/functions/src/create-functions';
import { SCHEDULED_JOBS, type ScheduledJobName } from '@/functions/src/scheduled-jobs';

import { backendServices } from '../services';
import { BARRIER_COLLECTION, handleBarrierCreated } from '../triggers';

module.exports = {
  ...createFunctions(() => backendServices),

  handleBarrierCreated: onDocumentCreated(`${BARRIER_COLLECTION}/{id}`, (event) =>
    handleBarrierCreated(event.params.id),
  ),

  // `onSchedule` does not fire in the emulator.
  runScheduledJob: onRequest(async ({ body }, response) => {
    try {
      await SCHEDULED_JOBS[body.name as ScheduledJobName].run(new Date(body.now), backendServices);
      response.end();
    } catch (error) {
      response.status(500).send(String(error));
    }
  }),
};
