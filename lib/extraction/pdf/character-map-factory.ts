import { fromBase64 } from '@exodus/bytes/base64.js';

/**
 * The `BinaryDataFactory` of pdf.js. It serves Adobe's character maps from the app bundle: without
 * them, many Chinese, Japanese and Korean fonts yield no text.
 */
export class CharacterMapFactory {
  async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
    if (kind !== 'cMapUrl') throw new Error(`Resources of kind ${kind} are not bundled`);
    const { CHARACTER_MAPS } = await import('./character-maps');
    if (!(filename in CHARACTER_MAPS)) throw new Error(`Character map ${filename} is not bundled`);
    return fromBase64(CHARACTER_MAPS[filename]);
  }
}
