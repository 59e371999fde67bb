import { MockEmitter } from './mock-emitter';

/** expo-linking, which retains the latest URL until it is cleared. */
export class MockLinking extends MockEmitter {
  private latestUrl: string | null = null;

  addEventListener = this.addListener.bind(this);
  getLinkingURL = () => this.latestUrl;
  clearInitialURL = () => void (this.latestUrl = null);
  openSettings = jest.fn(async () => {});
  openURL = jest.fn(async () => true);

  receiveUrl(url: string) {
    this.latestUrl = url;
    this.events.emit('url', { url });
  }
}
