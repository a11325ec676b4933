import { Appearance, Platform } from 'react-native';

const launchedDark = Appearance.getColorScheme() === 'dark';

/** A browser follows the system's scheme through two switches in page.css. A phone keeps the one it was launched in. */
function byScheme(light: string, dark: string) {
  if (Platform.OS === 'web')
    return `var(--if-light, ${light}) var(--if-dark, ${dark})`;
  return launchedDark ? dark : light;
}

export const palette = {
  page: byScheme('#f8fafc', '#0b1220'),
  card: byScheme('#ffffff', '#151f32'),
  /** Fields and fact boxes, set into a card. */
  well: byScheme('#f8fafc', '#0f1828'),
  tag: byScheme('#f1f5f9', '#22304a'),
  text: byScheme('#0f172a', '#f1f5f9'),
  soft: byScheme('#475569', '#cbd5e1'),
  muted: byScheme('#64748b', '#94a3b8'),
  border: byScheme('#e2e8f0', '#2a3852'),
  /** Blue for text and icons. */
  accent: byScheme('#1d4ed8', '#93c5fd'),
  /** Blue under white text. */
  solid: '#2563eb',
  tint: byScheme('#eff6ff', '#172a4d'),
  tintBorder: byScheme('#bfdbfe', '#27477f'),
  danger: byScheme('#b91c1c', '#fca5a5'),
  onSolid: '#ffffff',
  navy: '#020617',
  onNavy: '#cbd5e1',
  glass: 'rgba(255, 255, 255, 0.16)',
  shade: 'rgba(2, 6, 23, 0.28)',
  scrim: byScheme('rgba(15, 23, 42, 0.6)', 'rgba(0, 0, 0, 0.7)'),
  /** QR codes are black on white in any scheme. */
  paper: '#ffffff',
  ink: '#000000',
};

type Pair = [text: string, fill: string];
const toneOf = (stripe: string, onLight: Pair, onDark: Pair) => ({
  text: byScheme(onLight[0], onDark[0]),
  fill: byScheme(onLight[1], onDark[1]),
  stripe,
});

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
  navy: [palette.navy, '#1e3a8a'],
  blue: ['#2f6fed', '#2563eb', '#1e40af'],
  action: ['#2563eb', '#1d4ed8'],
  danger: ['#dc2626', '#b91c1c'],
  mark: ['#60a5fa', '#1d4ed8'],
  deep: ['#1e40af', '#1d4ed8'],
  sea: ['#1d4ed8', '#0277b6'],
};

/** Chart series, darkest first. */
export const seriesColours = [
  byScheme('#1e3a8a', '#1d4ed8'),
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
  slimRail: 88,
  smallPhone: 320,
  largePhone: 500,
  listPane: 430,
  form: 680,
  page: 1120,
  /** Room for the slim rail and two small phones side by side. */
  desk: 728,
  wide: 1200,
} as const;

export const typeface = Platform.select({
  web: '"Roboto Variable", system-ui, sans-serif',
});
