import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { IconName } from '@/constants/icons';

const MIN_VISIBLE_MS = 4_000;
const READING_MS_PER_CHARACTER = 60;

export interface ToastContent {
  icon: IconName;
  title: string;
  message?: string;
}

export function showToast({ icon, title, message = '' }: ToastContent): void {
  Toast.show({
    text1: title,
    text2: message,
    props: { icon },
    visibilityTime: Math.max(MIN_VISIBLE_MS, message.length * READING_MS_PER_CHARACTER),
  });
  AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
}
