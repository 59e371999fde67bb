import { EventEmitter } from 'node:events';

/** The event interface of an Expo native module. */
export class MockEmitter {
  readonly events = new EventEmitter();

  addListener(eventName: string, listener: (event: never) => void) {
    const forwardEvent = (event: unknown) => listener(event as never);
    this.events.on(eventName, forwardEvent);
    return { remove: () => void this.events.off(eventName, forwardEvent) };
  }
}

export function createCodedError(code: string) {
  return Object.assign(new Error(`The native call failed with code ${code}`), { code });
}
