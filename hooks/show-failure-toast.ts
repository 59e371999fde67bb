import { isDiskFullError } from '@/lib/importing/disk-space';

import { showToast } from './show-toast';

export const DISK_FULL_MESSAGE = 'This phone is out of storage. Free some space and try again.';

/** Reports an unexpected `error` without its message, which can hold a path or document text. */
export function showFailureToast(title: string, error: unknown): void {
  const message = isDiskFullError(error) ? DISK_FULL_MESSAGE : 'Something went wrong. Try again.';
  showToast({ icon: 'error-outline', title, message });
}
