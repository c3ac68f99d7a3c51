import type { TextStyle } from 'react-native';

export const colors = {
  page: '#FAF9F5',
  card: '#FFFFFF',
  paper: '#FFFDF7',
  track: '#F0EEE6',
  text: '#1F1E1D',
  secondaryText: '#6E6B64',
  separator: '#EAE8DF',
  primary: '#A1502F',
  onPrimary: '#FFFFFF',
  accent: '#C15F3C',
  tint: '#F6E3D7',
  success: '#5A7340',
  successTint: '#EEF1E6',
  error: '#C0392B',
  errorTint: '#FCEEEE',
  hint: '#576B95',
  hintTint: '#EEF2F8',
  ghost: '#E3E1D7',
  gridLine: '#E8C8B8',
  frame: '#3D3229',
  backdrop: 'rgba(31, 30, 29, 0.4)',
} as const;

/** The stroke colours that a learner can choose. None is close to `colors.error`. */
export const inkColors = {
  black: '#1F1E1D',
  blue: '#23478C',
  green: '#1F6146',
  purple: '#5B3A8C',
  brown: '#54402B',
} as const;

export const PINYIN_FONT_FAMILY = 'Andika';

export const typography = {
  display: { fontSize: 52, lineHeight: 60, fontWeight: '700' },
  headline: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  subhead: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  word: { fontSize: 21, lineHeight: 28 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 12, lineHeight: 16 },
  tab: { fontSize: 11, lineHeight: 14 },
  pinyinLarge: { fontFamily: PINYIN_FONT_FAMILY, fontSize: 32, lineHeight: 44 },
  pinyin: { fontFamily: PINYIN_FONT_FAMILY, fontSize: 20, lineHeight: 28 },
  pinyinSmall: { fontFamily: PINYIN_FONT_FAMILY, fontSize: 14, lineHeight: 20 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { tight: 4, small: 8, gap: 10, medium: 12, inset: 16, large: 24 } as const;

export const radii = { frame: 4, button: 8, card: 12, round: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  row: 56,
  tallRow: 72,
  icon: 24,
  smallIcon: 20,
  tabletWidth: 768,
  listWidth: 720,
  wideContentWidth: 1120,
  dialogWidth: 420,
} as const;

export const shadows = {
  frame: '2px 2px 0px rgba(61, 50, 41, 0.16)',
  raised: '0px 1px 3px rgba(31, 30, 29, 0.14)',
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** Larger system text sizes are capped here, so that the writing grid keeps its room. */
export const MAX_FONT_SCALE = 1.6;

export type ColorName = keyof typeof colors;
