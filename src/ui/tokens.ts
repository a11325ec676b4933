import { Appearance, Platform } from 'react-native';

const light = {
  page: '#f8fafc',
  card: '#ffffff',
  /** Fields and fact boxes, set into a card. */
  well: '#f8fafc',
  tag: '#f1f5f9',
  text: '#0f172a',
  soft: '#475569',
  muted: '#64748b',
  border: '#e2e8f0',
  /** Blue for text and icons. */
  accent: '#1d4ed8',
  /** Blue under white text. */
  solid: '#2563eb',
  tint: '#eff6ff',
  tintBorder: '#bfdbfe',
  danger: '#b91c1c',
  onSolid: '#ffffff',
  onNavy: '#cbd5e1',
  glass: 'rgba(255, 255, 255, 0.16)',
  shade: 'rgba(2, 6, 23, 0.28)',
  scrim: 'rgba(15, 23, 42, 0.6)',
  /** QR codes are black on white in any scheme. */
  paper: '#ffffff',
  ink: '#000000',
};

const dark: typeof light = {
  ...light,
  page: '#0b1220',
  card: '#151f32',
  well: '#0f1828',
  tag: '#22304a',
  text: '#f1f5f9',
  soft: '#cbd5e1',
  muted: '#94a3b8',
  border: '#2a3852',
  accent: '#93c5fd',
  tint: '#172a4d',
  tintBorder: '#27477f',
  danger: '#fca5a5',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The scheme is read once, at launch, so that styles stay static. */
export const isDark = Appearance.getColorScheme() === 'dark';
export const palette = isDark ? dark : light;

type Pair = [text: string, fill: string];
function toneOf(stripe: string, onLight: Pair, onDark: Pair) {
  const [text, fill] = isDark ? onDark : onLight;
  return { text, fill, stripe };
}

export const tones = {
  amber: toneOf('#f59e0b', ['#92400e', '#fef3c7'], ['#fcd34d', '#422006']),
  orange: toneOf('#f97316', ['#9a3412', '#ffedd5'], ['#fdba74', '#431407']),
  slate: toneOf('#64748b', ['#334155', '#e2e8f0'], ['#e2e8f0', '#334155']),
  blue: toneOf('#3b82f6', ['#1d4ed8', '#dbeafe'], ['#bfdbfe', '#1e3a8a']),
  violet: toneOf('#8b5cf6', ['#6d28d9', '#ede9fe'], ['#ddd6fe', '#3b1a7a']),
  green: toneOf('#10b981', ['#047857', '#d1fae5'], ['#6ee7b7', '#053c2e']),
  red: toneOf('#ef4444', ['#b91c1c', '#fee2e2'], ['#fecaca', '#611616']),
};

export type Tone = keyof typeof tones;

export const blends = {
  navy: ['#020617', '#1e3a8a'],
  blue: ['#2f6fed', '#2563eb', '#1e40af'],
  action: ['#2563eb', '#1d4ed8'],
  danger: ['#dc2626', '#b91c1c'],
  mark: ['#60a5fa', '#1d4ed8'],
  deep: ['#1e40af', '#1d4ed8'],
  sea: ['#1d4ed8', '#0277b6'],
};

/** Chart series, darkest first. */
export const seriesColours = [
  isDark ? '#1d4ed8' : '#1e3a8a',
  '#3b82f6',
  '#93c5fd',
] as const;

export const space = {
  hair: 2,
  xs: 6,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;
export const corner = {
  sm: 10,
  md: 12,
  lg: 14,
  xl: 16,
  xxl: 20,
  header: 24,
  round: 999,
} as const;

export const elevation = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.08)' },
  raised: { boxShadow: '0 12px 32px rgba(15, 23, 42, 0.2)' },
} as const;

export const size = {
  target: 48,
  field: 52,
  rail: 224,
  listPane: 430,
  form: 680,
  page: 1120,
  desk: 900,
} as const;

export const typeface = Platform.select({
  web: '"Roboto Variable", system-ui, sans-serif',
});
