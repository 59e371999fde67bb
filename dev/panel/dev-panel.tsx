import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { HeaderBar } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { MAX_CONTENT_WIDTH, Screen, ScreenBody } from '@/components/ui/screen';
import { RADIUS, SPACING } from '@/constants/theme';
import { useRuntime } from '@/contexts/runtime-context';
import { devOptions } from '@/dev/dev-options';
import { useAction } from '@/hooks/use-action';
import { useColors } from '@/hooks/use-colors';
import { loadModelStatus } from '@/stores/model-status-store';

import { loadSampleLibrary } from './load-sample-library';
import { StandInControls } from './stand-in-controls';

const PANEL_WIDTH = 390;
const LABELED_TAB_WIDTH = 110;

/** A tab on the right edge of the screen that opens the controls of the stand-ins. */
export function DevPanel(): ReactElement {
  const runtime = useRuntime();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const hasSideMargin = useWindowDimensions().width > MAX_CONTENT_WIDTH + 2 * LABELED_TAB_WIDTH;

  useEffect(
    () => devOptions.subscribe(() => void loadModelStatus(runtime.services.localModel)),
    [runtime],
  );
  useEffect(() => {
    const logFailure = ({ error }: { error: unknown }): void => console.warn(error);
    runtime.events.on('backgroundTaskFailed', logFailure);
    return () => runtime.events.off('backgroundTaskFailed', logFailure);
  }, [runtime]);

  if (isOpen) return <PanelContent onClose={() => setIsOpen(false)} />;
  return (
    <Pressable
      role="button"
      aria-label="Dev panel"
      hitSlop={SPACING.sm}
      onPress={() => setIsOpen(true)}
      style={[
        layoutStyles.center,
        styles.tab,
        {
          width: hasSideMargin ? LABELED_TAB_WIDTH : SPACING.sm,
          backgroundColor: colors.textMuted,
        },
      ]}
    >
      {hasSideMargin && (
        <AppText variant="label" color="background">
          Dev panel
        </AppText>
      )}
    </Pressable>
  );
}

function PanelContent({ onClose }: { onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const colors = useColors();
  const sampleAction = useAction(async () => {
    await loadSampleLibrary(runtime);
    onClose();
  }, 'The sample library didn’t load');

  return (
    <View style={[styles.panel, { outlineColor: colors.outline }]}>
      <Screen>
        <HeaderBar>
          <AppText variant="title" style={styles.title}>
            Dev panel
          </AppText>
          <IconButton icon="close" label="Close dev panel" onPress={onClose} />
        </HeaderBar>
        <ScreenBody>
          <Notice
            tone="warning"
            icon="science"
            message="Answers here come from a stand-in that picks sentences from the passages. On a phone, the system’s language model writes them."
          />
          <Button
            label="Load sample library"
            isBusy={sampleAction.isPending}
            onPress={sampleAction.run}
          />
          <StandInControls />
        </ScreenBody>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    right: 0,
    top: '42%',
    height: 56,
    borderTopLeftRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
  },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: 0,
    width: PANEL_WIDTH,
    maxWidth: '100%',
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
  title: { paddingLeft: 10 },
});
