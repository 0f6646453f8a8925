import { initializeApp } from 'firebase-admin/app';

import { parseOrThrow } from '@/domain/parsers/parser';
import { parsePhone } from '@/domain/parsers/phone';

import { grantReviewerRole, revokeReviewerRole } from './reviewer/reviewer-role';

const USAGE = 'usage: GOOGLE_CLOUD_PROJECT=<project ID> npm run reviewer -- grant|revoke <phone>';

async function setReviewer([action, ...phoneParts]: string[]): Promise<string> {
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error(`GOOGLE_CLOUD_PROJECT is not set\n${USAGE}`);
  if ((action !== 'grant' && action !== 'revoke') || phoneParts.length === 0)
    throw new Error(USAGE);
  const phone = parseOrThrow(parsePhone, phoneParts.join(' '));

  initializeApp({ projectId });
  return action === 'grant'
    ? `User ${await grantReviewerRole(phone)} is a reviewer in ${projectId}.`
    : `User ${await revokeReviewerRole(phone)} is no longer a reviewer in ${projectId}.`;
}

try {
  console.log(await setReviewer(process.argv.slice(2)));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
