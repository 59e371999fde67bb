import { useEvent } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { formatTimestamp } from '@/lib/threads/format-location';
import type { OpenedSource } from '@/lib/viewing/open-source';

const ACCESSIBILITY_STEP_SEC = 10;
const END_TOLERANCE_SEC = 0.25;

interface PlayerControlsProps {
  player: VideoPlayer;
  source: OpenedSource;
  onSeek: (timeSec: number) => void;
}

export function PlayerControls(props: PlayerControlsProps): ReactElement {
  const { player } = props;
  const isPlaying = useEvent(player, 'playingChange')?.isPlaying;

  function togglePlayback(): void {
    if (isPlaying) player.pause();
    else if (player.duration > 0 && player.duration - player.currentTime < END_TOLERANCE_SEC)
      props.onSeek(0);
    else player.play();
  }

  return (
    <Row gap="lg">
      <IconButton
        variant="solid"
        icon={isPlaying ? 'pause' : 'play-arrow'}
        iconSize={30}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={togglePlayback}
      />
      <Timeline {...props} />
    </Row>
  );
}

/** The playback position and the cited range. A tap or a drag seeks on release. */
function Timeline({
  player,
  source: { document, timeRange },
  onSeek,
}: PlayerControlsProps): ReactElement {
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(1);
  const currentSec = useEvent(player, 'timeUpdate')?.currentTime ?? timeRange?.startSec ?? 0;
  const durationSec = Math.max(1, document.durationSec ?? 0);
  const formatPercentage = (timeSec: number): DimensionValue => `${(timeSec / durationSec) * 100}%`;
  const seekWithinFile = (timeSec: number): void =>
    onSeek(Math.min(durationSec, Math.max(0, timeSec)));

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Position"
      aria-valuetext={`${formatTimestamp(currentSec)} of ${formatTimestamp(durationSec)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        seekWithinFile(
          currentSec + (nativeEvent.actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_SEC,
        )
      }
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        seekWithinFile((nativeEvent.locationX / trackWidth) * durationSec)
      }
      style={styles.timeline}
    >
      <View style={[styles.track, { backgroundColor: colors.outline }]}>
        {timeRange && (
          <View
            style={[
              styles.range,
              {
                left: formatPercentage(timeRange.startSec),
                width: formatPercentage(timeRange.endSec - timeRange.startSec),
                minWidth: 8,
                backgroundColor: colors.citation,
              },
            ]}
          />
        )}
        <View
          style={[
            styles.range,
            { width: formatPercentage(currentSec), backgroundColor: colors.brand },
          ]}
        />
      </View>
      <Row style={layoutStyles.spaceBetween}>
        <AppText variant="captionStrong">{formatTimestamp(currentSec)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatTimestamp(durationSec)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // `box-only` makes locationX relative to the timeline instead of the child under the finger.
  timeline: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: 6,
    pointerEvents: 'box-only',
  },
  track: { height: 8, borderRadius: RADIUS.badge, overflow: 'hidden' },
  range: { position: 'absolute', top: 0, bottom: 0 },
});
