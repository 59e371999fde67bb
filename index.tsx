import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '@/app/app';
import { createPhoneServices } from '@/platform/create-phone-services';

const services = createPhoneServices();

function PhoneApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(PhoneApp);
