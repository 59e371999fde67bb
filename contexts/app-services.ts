import type { ComponentType } from 'react';

import type { InterfaceServices, PdfPageViewProps } from '@/lib/services/interface-services';
import type { Services } from '@/lib/services/services';

/** Everything that an entry point hands to the App. */
export interface AppServices extends Services, InterfaceServices {
  PdfPageView: ComponentType<PdfPageViewProps>;
}
