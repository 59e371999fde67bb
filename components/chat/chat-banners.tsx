import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RebuildPrompt } from '@/components/documents/rebuild-prompt';
import { QUOTING_NOTICES } from '@/components/gate/model-status-text';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Library } from '@/lib/libraries/library';
import { useModelStatus } from '@/stores/model-status-store';

export function ChatBanners({ library }: { library: Library }): ReactElement | null {
  const navigation = useAppNavigation();
  const modelStatus = useModelStatus();
  const isStale = library.indexState === 'stale';
  if (modelStatus === 'ready' && !isStale) return null;

  return (
    <Column gap="sm" style={styles.banners}>
      {modelStatus !== 'ready' && (
        <Notice
          tone={modelStatus === 'notSupported' ? 'neutral' : 'warning'}
          icon="memory"
          message={QUOTING_NOTICES[modelStatus]}
          onPress={() => navigation.navigate('CapabilityGate')}
        />
      )}
      {isStale && <RebuildPrompt libraryId={library.id} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
