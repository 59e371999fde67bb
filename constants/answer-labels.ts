import type { VerificationStatus } from '@/lib/verification/sentence-check';

export const VERIFICATION_LABELS: Record<VerificationStatus, string> = {
  verified: 'Verified',
  unverified: 'Unverified',
  notChecked: 'Not Checked',
};

export const DELETED_SOURCE_NOTICE = {
  icon: 'delete-outline',
  title: 'Source deleted',
  message: 'This document is no longer in the library.',
} as const;
