import type { BadgeProps } from '@/components/ui/badge';
import { PLATFORM_NAMES } from '@/constants/platform-names';
import type { PlatformName } from '@/lib/services/interface-services';
import type { ModelStatus } from '@/lib/services/local-model';

export type UnavailableStatus = Exclude<ModelStatus, 'ready'>;

export const MODEL_STATUS_BADGES: Record<ModelStatus, BadgeProps> = {
  ready: { label: 'Model ready', tone: 'primary', icon: 'memory' },
  notSupported: { label: 'Quotes only', tone: 'neutral', icon: 'format-quote' },
  disabled: { label: 'Model off', tone: 'warning', icon: 'memory' },
  downloading: { label: 'Model downloading', tone: 'warning', icon: 'downloading' },
};

export const QUOTING_NOTICES: Record<UnavailableStatus, string> = {
  notSupported: 'This phone can’t run the model, so Ibid quotes your files instead.',
  disabled: 'The model is turned off. Ibid is quoting your files until it’s on.',
  downloading: 'The model is still downloading. Ibid is quoting your files until it’s ready.',
};

const FALLBACK_CLAUSE = 'Ibid shows the passages that match your question.';

export function describeUnavailableModel(
  status: UnavailableStatus,
  platform: PlatformName,
): { title: string; message: string } {
  const modelName = PLATFORM_NAMES[platform].model;
  const enableStep =
    platform === 'ios' ? `Turn on ${modelName} in Settings` : `Download ${modelName}`;
  switch (status) {
    case 'notSupported':
      return {
        title: 'This phone can’t run the model',
        message: `Written answers need ${modelName}, which this phone doesn’t support. Instead, ${FALLBACK_CLAUSE}`,
      };
    case 'disabled':
      return {
        title: 'The model is turned off',
        message: `${enableStep} to get written answers. Until then, ${FALLBACK_CLAUSE}`,
      };
    case 'downloading':
      return {
        title: 'The model is still downloading',
        message: `This phone is getting ${modelName}. Keep it on Wi-Fi and charging. Until then, ${FALLBACK_CLAUSE}`,
      };
  }
}
