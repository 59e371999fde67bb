import { MockEmitter } from './mock-emitter';

export class MockShareIntent extends MockEmitter {
  private readonly pendingUris: string[] = [];

  takeSharedUris = () => this.pendingUris.splice(0);
  listOwnAuthorities = () => ['app.ibid.SharingFileProvider'];

  receiveUris(uris: string[]) {
    this.pendingUris.push(...uris);
    this.events.emit('onNewIntent');
  }
}
