import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function readSampleFile(name: string): PickedFile {
  return createPickedFile(
    name,
    readFileSync(path.join(__dirname, '../../dev/public/samples', name)),
  );
}
