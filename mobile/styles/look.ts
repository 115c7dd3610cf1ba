import type { TextStyle } from 'react-native';

const LIGHT = {
  page: '#FFFFFF',
  card: '#F7F9F9',
  /** Idle pills, round controls and meter tracks. */
  fill: '#EBEFF2',
  border: '#E1E8ED',
  /** The edge of an input: 3:1 against the page. */
  outline: '#7A8A96',
  text: '#0F1419',
  secondary: '#536471',
  accent: '#0B6FB8',
  onAccent: '#FFFFFF',
  accentTint: '#EAF4FC',
  success: '#0A7A3D',
  successTint: '#E8F6EE',
  warning: '#8A5A00',
  warningTint: '#FFF5DF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerTint: '#FDEEEE',
  pressed: 'rgba(15, 20, 25, 0.07)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  // Video looks the same in both schemes.
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(0, 0, 0, 0.65)',
  record: '#E0242F',
};

export type LookColors = typeof LIGHT;
export type ColorRole = keyof LookColors;

const DARK: LookColors = {
  ...LIGHT,
  page: '#15202B',
  card: '#22303C',
  fill: '#283744',
  border: '#38444D',
  outline: '#7A8A96',
  text: '#E7EBED',
  secondary: '#9AAAB6',
  accent: '#3DB0F5',
  onAccent: '#0F1419',
  accentTint: '#16324A',
  success: '#3DD482',
  successTint: '#153A31',
  warning: '#FFC857',
  warningTint: '#3A3423',
  danger: '#FF8080',
  onDanger: '#0F1419',
  dangerTint: '#3D2630',
  pressed: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 18, full: 999 } as const;
export const SIZE = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  /** The app's column on a wide window. */
  column: 640,
} as const;

export const TYPE = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

export interface Look {
  isDark: boolean;
  colors: LookColors;
  space: typeof SPACE;
  radius: typeof RADIUS;
  size: typeof SIZE;
  type: typeof TYPE;
}

const SCALES = { space: SPACE, radius: RADIUS, size: SIZE, type: TYPE };

export const LIGHT_LOOK: Look = { ...SCALES, isDark: false, colors: LIGHT };
export const DARK_LOOK: Look = { ...SCALES, isDark: true, colors: DARK };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** Each tone's text or icon color, and the ground that it sits on. */
export const TONES: Record<Tone, { ink: ColorRole; ground: ColorRole }> = {
  neutral: { ink: 'secondary', ground: 'fill' },
  accent: { ink: 'accent', ground: 'accentTint' },
  success: { ink: 'success', ground: 'successTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  danger: { ink: 'danger', ground: 'dangerTint' },
};
