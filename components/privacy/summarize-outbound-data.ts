import type { OutboundData } from '@/hooks/use-outbound-data';
import { formatCount } from '@/lib/formatting/format-quantity';

export const NO_OUTBOUND_DATA_TEXT = 'Nothing has left this phone';

export function summarizeOutboundData({ cloudRequests, driveLibraries }: OutboundData): string {
  const phrases: string[] = [];
  if (cloudRequests.length > 0) {
    phrases.push(formatCount(cloudRequests.length, 'private cloud request'));
  }
  if (driveLibraries.length > 0) {
    phrases.push(`${formatCount(driveLibraries.length, 'library', 'libraries')} in your drive`);
  }
  return phrases.join(', ') || NO_OUTBOUND_DATA_TEXT;
}
