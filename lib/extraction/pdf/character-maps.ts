import characterMaps from '@/assets/character-maps/character-maps.json';

/** Base64 data by file name. scripts/build-character-maps.ts writes the asset. */
export const CHARACTER_MAPS: Record<string, string> = characterMaps;
