import { useVideoPlayer, VideoView, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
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
  const [hasFailed, setHasFailed] = useState(false);
  const startSec = source.timeRange?.startSec ?? 0;

  // A seek is reliable only once the file has loaded. Later seeks report `readyToPlay` again.
  useEffect(() => {
    let isPrepared = false;
    return subscribeToStatus(player, (status) => {
      setHasFailed(status === 'error');
      if (status !== 'readyToPlay' || isPrepared) return;
      isPrepared = true;
      preparePlayer(player, startSec);
    });
  }, [player, startSec]);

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
          {hasFailed ? (
            <Notice
              tone="warning"
              icon="volume-off"
              message="This phone can’t play this file. Its transcript is below."
            />
          ) : (
            <PlayerControls
              player={player}
              source={source}
              onSeek={(timeSec) => playFromTime(player, timeSec)}
            />
          )}
        </Card>
        <SectionLabel>Transcript</SectionLabel>
      </Column>
      <TextView source={source} onSeek={(timeSec) => playFromTime(player, timeSec)} />
    </>
  );
}

/** Also reports the current status, since a local file can load before the first effect runs. */
function subscribeToStatus(
  player: VideoPlayer,
  listener: (status: VideoPlayerStatus) => void,
): () => void {
  const subscription = player.addListener('statusChange', ({ status }) => listener(status));
  listener(player.status);
  return () => subscription.remove();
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
