import { parseAadhaar, parseDrivingLicence, parsePan, type Parser } from './parsers';

export const ID_TYPES = ['aadhaar', 'pan', 'driving_licence'] as const;
export type IdType = (typeof ID_TYPES)[number];

export const ID_PHOTO_FIELDS = ['idFrontKey', 'idBackKey', 'selfieKey'] as const;
export type IdPhotoField = (typeof ID_PHOTO_FIELDS)[number];
export type IdPhotoKeys = Record<IdPhotoField, string>;

export interface Verification extends IdPhotoKeys {
  workerId: string;
  idType: IdType;
  idNumberMasked: string;
  /** The payout method that was submitted for review. */
  payoutMethodId: string;
  /** The device's time of consent. `submittedAt` is the server's time. */
  consentedAt: Date;
  submittedAt: Date;
  reviewedBy: string | null;
  reviewedAt: Date | null;
}

/** Separate from `Verification`, so that an applicant cannot learn whether an ID is registered. */
export interface IdCheck {
  workerId: string;
  /** The other accounts that submitted the same ID number. */
  otherWorkerIds: string[];
}

export const ID_NUMBER_PARSERS: Record<IdType, Parser<string>> = {
  aadhaar: parseAadhaar,
  pan: parsePan,
  driving_licence: parseDrivingLicence,
};

export function maskIdNumber(idNumber: string): string {
  return idNumber.slice(-4).padStart(idNumber.length, 'X');
}
