import { waitUntil } from '@/test/support/wait-until';

import { createCodedError, MockEmitter } from './mock-emitter';

interface NativeRequest {
  requestId: string;
  emitText(text: string): void;
  resolveText(text: string): void;
  rejectWithCode(code: string): void;
}

/** A generation request stays pending until the test settles it. */
export class MockLocalModel extends MockEmitter {
  readonly requests: NativeRequest[] = [];

  getStatus = jest.fn(async () => 'ready');
  downloadModel = jest.fn(() => new Promise<void>(() => {}));
  getContextSize = jest.fn(async () => 4096);
  countTokens = jest.fn(async (): Promise<number | null> => 7);
  generateText = jest.fn((requestId: string) => this.startRequest(requestId));
  getCloudAvailability = jest.fn(async () => 'available');
  generateCloudText = jest.fn((requestId: string) => this.startRequest(requestId));
  cancelRequest = jest.fn(async () => {});

  async waitForRequest(requestIndex = 0) {
    await waitUntil(() => this.requests[requestIndex]);
    return this.requests[requestIndex];
  }

  private startRequest(requestId: string) {
    return new Promise<string>((resolve, reject) => {
      this.requests.push({
        requestId,
        emitText: (text) => this.events.emit('onText', { requestId, text }),
        resolveText: resolve,
        rejectWithCode: (code) => reject(createCodedError(code)),
      });
    });
  }
}
