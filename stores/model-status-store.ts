import { AppState } from 'react-native';
import { create } from 'zustand';

import type { LocalModel, ModelStatus } from '@/lib/services/local-model';

/** The initial value is never rendered: startup awaits the first refresh. */
const useModelStatusStore = create<{ status: ModelStatus }>(() => ({
  status: 'notSupported',
}));

export function useModelStatus(): ModelStatus {
  return useModelStatusStore((state) => state.status);
}

export async function loadModelStatus(localModel: LocalModel): Promise<void> {
  useModelStatusStore.setState({ status: await localModel.getStatus() });
}

/** Ignores a reading taken in the background, where iOS reports the model as unavailable. */
export async function refreshModelStatus(localModel: LocalModel): Promise<void> {
  if (!isInForeground()) return;
  const status = await localModel.getStatus();
  if (isInForeground()) useModelStatusStore.setState({ status });
}

function isInForeground(): boolean {
  return AppState.currentState === 'active';
}
