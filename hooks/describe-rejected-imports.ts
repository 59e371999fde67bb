import { formatNameList } from '@/lib/formatting/format-name-list';
import { formatByteCount, formatCount } from '@/lib/formatting/format-quantity';
import type { ImportResult } from '@/lib/importing/import-result';

import { DISK_FULL_MESSAGE } from './show-failure-toast';
import type { ToastContent } from './show-toast';

const MAX_LISTED_REJECTION_COUNT = 4;

type Rejection = Exclude<ImportResult, { kind: 'queued' }>;

/** Combines the rejections of one batch into one toast. */
export function describeRejectedImports(rejections: Rejection[]): ToastContent {
  const namesOverLimit = rejections
    .filter((rejection) => rejection.kind === 'documentLimit')
    .map((rejection) => rejection.fileName);
  const toasts = rejections
    .filter((rejection) => rejection.kind !== 'documentLimit')
    .map(describeRejection);
  if (namesOverLimit.length > 0) {
    toasts.unshift(
      describeRejection({ kind: 'documentLimit', fileName: formatNameList(namesOverLimit) }),
    );
  }
  if (toasts.length === 1) return toasts[0];

  const lines = toasts.slice(0, MAX_LISTED_REJECTION_COUNT).map((toast) => toast.message);
  if (toasts.length > lines.length) lines.push(`And ${toasts.length - lines.length} more.`);
  return {
    icon: 'error-outline',
    title: `${formatCount(rejections.length, 'file')} weren’t imported`,
    message: lines.join('\n'),
  };
}

function describeRejection(rejection: Rejection): ToastContent {
  const { fileName } = rejection;
  switch (rejection.kind) {
    case 'duplicate': {
      const message =
        rejection.existingFileName === fileName
          ? `${fileName} was imported before.`
          : `${fileName} is the same as ${rejection.existingFileName}.`;
      return { icon: 'file-copy', title: 'Already in this library', message };
    }
    case 'refused':
      return describeRefusal(rejection);
    case 'tooLarge': {
      const message = `${fileName} is over the limit of ${formatByteCount(rejection.maxByteCount)}. Split it into smaller files.`;
      return { icon: 'block', title: 'This file is too large', message };
    }
    case 'documentLimit':
      return {
        icon: 'block',
        title: 'Document limit reached',
        message: `Your plan has no room for ${fileName}.`,
      };
    case 'diskFull':
      return {
        icon: 'sd-storage',
        title: 'Not enough storage',
        message: `${fileName} wasn’t imported. ${DISK_FULL_MESSAGE}`,
      };
    case 'unreadable': {
      const message = `${fileName} couldn’t be opened. If it’s in a cloud drive, download it first.`;
      return { icon: 'error-outline', title: 'This file didn’t open', message };
    }
  }
}

function describeRefusal(refusal: Extract<Rejection, { kind: 'refused' }>): ToastContent {
  const { fileName, formatName, suggestedFormatName } = refusal;
  if (refusal.reason === 'exportToPdfFirst') {
    const message = `${fileName} is a ${formatName} file. In ${formatName}, export to PDF first, then import that.`;
    return { icon: 'picture-as-pdf', title: 'Export to PDF first', message };
  }
  const message = `Ibid can’t read ${fileName} (${formatName}). Save it as ${suggestedFormatName} and import that.`;
  return { icon: 'block', title: 'This format isn’t supported', message };
}
