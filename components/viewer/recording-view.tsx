import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEventListener } from 'expo';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { SectionLabel } from '@/components/ui/section';
import { RADIUS, SPACING } from '@/constants/theme';
import type { OpenedSource } from '@/lib/viewing/open-source';

import { PlayerControls } from './player-controls';
import { TextView } from './text-view';

const TIME_UPDATE_INTERVAL_SEC = 0.25;

/** A player positioned at the cited time, above the highlighted transcript. */
export function RecordingView({
  source,
  fileUri,
}: {
  source: OpenedSource;
  fileUri: string;
}): ReactElement {
  const player = useVideoPlayer(fileUri);
  const hasLoadedRef = useRef(false);

  // A seek is reliable only once the file has loaded.
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status !== 'readyToPlay' || hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    preparePlayer(player, source.timeRange?.startSec ?? 0);
  });

  return (
    <>
      <Column gap="lg" style={styles.player}>
        <Card accent="brand">
          <VideoView
            aria-hidden
            player={player}
            nativeControls={false}
            style={source.document.format === 'video' ? styles.video : styles.hidden}
          />
          <PlayerControls
            player={player}
            source={source}
            onSeek={(timeSec) => playFromTime(player, timeSec)}
          />
        </Card>
        <SectionLabel>Transcript</SectionLabel>
      </Column>
      <TextView source={source} onSeek={(timeSec) => playFromTime(player, timeSec)} />
    </>
  );
}

function preparePlayer(player: VideoPlayer, startSec: number): void {
  player.currentTime = startSec;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

function playFromTime(player: VideoPlayer, timeSec: number): void {
  player.currentTime = timeSec;
  player.play();
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  video: { width: '100%', height: 180, borderRadius: RADIUS.control },
  hidden: { position: 'absolute', width: 0, height: 0 },
});
