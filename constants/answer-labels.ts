import type { VerificationStatus } from '@/lib/verification/sentence-check';

export const ABSTENTION_TITLE = "Your files don't cover this";

export const DELETED_SOURCE_LABEL = 'source deleted';

export const VERIFICATION_LABELS: Record<VerificationStatus, string> = {
  verified: 'Verified',
  unverified: 'Unverified',
  notChecked: 'Not Checked',
};
