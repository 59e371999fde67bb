import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Platform, type TextStyle } from 'react-native';

export const FONT_FAMILY = {
  display: 'Archivo_900Black',
  heading: 'Archivo_800ExtraBold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  code: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
} as const;

export const FONT_ASSETS = {
  [FONT_FAMILY.display]: Archivo_900Black,
  [FONT_FAMILY.heading]: Archivo_800ExtraBold,
  [FONT_FAMILY.regular]: Inter_400Regular,
  [FONT_FAMILY.strong]: Inter_600SemiBold,
};

const DISPLAY: TextStyle = { fontFamily: FONT_FAMILY.display, textTransform: 'uppercase' };

const LABEL: TextStyle = {
  fontFamily: FONT_FAMILY.heading,
  textTransform: 'uppercase',
  letterSpacing: 1,
};

/** Upper-case variants are never used for the user's own names or text. */
export const TEXT_STYLES = {
  hero: { ...DISPLAY, fontSize: 40, lineHeight: 43 },
  screenTitle: { ...DISPLAY, fontSize: 32, lineHeight: 35 },
  sheetTitle: { ...DISPLAY, fontSize: 22, lineHeight: 26 },
  figure: { fontFamily: FONT_FAMILY.display, fontSize: 28, lineHeight: 32 },
  title: { fontFamily: FONT_FAMILY.heading, fontSize: 18, lineHeight: 22 },
  button: { ...LABEL, fontSize: 15, lineHeight: 20 },
  label: { ...LABEL, fontSize: 12, lineHeight: 16 },
  badge: { ...LABEL, fontSize: 11, lineHeight: 14, letterSpacing: 0.6 },
  reading: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILY.strong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.strong, fontSize: 13, lineHeight: 18 },
  code: { fontFamily: FONT_FAMILY.code, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Above these multipliers, one word of a heading or control is wider than a 320 pt screen allows. */
export const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  hero: 1.1,
  screenTitle: 1.2,
  sheetTitle: 1.5,
  figure: 1.3,
};

/** Headers, tabs and mode controls do not scroll, so they scale less and leave space for content. */
export const MAX_CHROME_FONT_SCALE = 1.25;
