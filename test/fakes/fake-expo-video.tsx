import { EventEmitter } from 'node:events';
import { useState } from 'react';
import { View } from 'react-native';

class FakeVideoPlayer {
  currentTime = 0;
  playing = false;
  status = 'loading';
  private readonly emitter = new EventEmitter();

  addListener(eventName: string, listener: (payload: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  setStatus(status: 'readyToPlay' | 'error') {
    this.status = status;
    this.emitter.emit('statusChange', { status });
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying });
  }
}

/** Every player created so far, oldest first. */
export const videoPlayers: FakeVideoPlayer[] = [];

function createPlayer() {
  const player = new FakeVideoPlayer();
  videoPlayers.push(player);
  return player;
}

export function useVideoPlayer() {
  return useState(createPlayer)[0];
}

export function VideoView() {
  return <View />;
}
