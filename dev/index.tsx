import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { App } from '@/app/app';

import { createDevServices } from './create-dev-services';
import { DevPanel } from './panel/dev-panel';

const pendingServices = createDevServices();

function DevApp(): ReactElement {
  return (
    <App services={use(pendingServices)}>
      <DevPanel />
    </App>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
