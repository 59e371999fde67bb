import type { Plan } from '@/lib/services/billing';
import type { PlatformName } from '@/lib/services/interface-services';

export const PLAN_NAMES: Record<Plan, string> = {
  free: 'Free',
  proMonthly: 'Pro monthly',
  proYearly: 'Pro yearly',
  lifetime: 'Lifetime',
};

export const STORE_NAMES: Record<PlatformName, string> = {
  ios: 'the App Store',
  android: 'Google Play',
};
