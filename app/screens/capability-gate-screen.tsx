import { useEffect, type ReactElement } from 'react';

import { UnavailableModelContent } from '@/components/gate/unavailable-model-content';
import { WelcomeContent } from '@/components/gate/welcome-content';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useRuntime } from '@/contexts/runtime-context';
import { useServices } from '@/contexts/services-context';
import { showFailureToast } from '@/hooks/show-failure-toast';
import { useAction } from '@/hooks/use-action';
import { updateSettings } from '@/lib/settings/settings';
import { refreshModelStatus, useModelStatus } from '@/stores/model-status-store';

export function CapabilityGateScreen({ navigation }: ScreenProps<'CapabilityGate'>): ReactElement {
  const runtime = useRuntime();
  const { appInfo, localModel } = useServices();
  const status = useModelStatus();
  const isFirstLaunch = !navigation.canGoBack();

  const enableAction = useAction(async () => {
    await localModel.enableModel();
    await refreshModelStatus(localModel);
  }, 'The model wasn’t turned on');

  // Leaving by the button, the back button or the back gesture acknowledges the status.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        updateSettings(runtime, { acknowledgedModelStatus: status }).catch((error: unknown) =>
          showFailureToast('Ibid couldn’t save', error),
        );
      }),
    [navigation, runtime, status],
  );

  function leaveGate(): void {
    if (isFirstLaunch) navigation.replace('Libraries');
    else navigation.goBack();
  }

  const readyLabel = isFirstLaunch ? 'Get started' : 'Continue';
  return (
    <Screen>
      {!isFirstLaunch && <Header />}
      <ScreenBody>
        {status === 'ready' ? <WelcomeContent /> : <UnavailableModelContent status={status} />}
      </ScreenBody>
      <ScreenFooter>
        {status === 'disabled' && (
          <Button
            label={appInfo.platform === 'ios' ? 'Open Settings' : 'Download the model'}
            isBusy={enableAction.isPending}
            onPress={enableAction.run}
          />
        )}
        <Button
          label={status === 'ready' ? readyLabel : 'Continue without it'}
          variant={status === 'disabled' ? 'outline' : 'solid'}
          onPress={leaveGate}
        />
      </ScreenFooter>
    </Screen>
  );
}
