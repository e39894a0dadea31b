import type { SeverityBand } from './labels';

/** Colours that text may take. Each has 4.5:1 on every surface of its theme. */
export type Tone = 'text' | 'muted' | 'goldText' | 'danger' | SeverityBand;

type Surface = 'page' | 'card' | 'raised' | 'selected';

type Accent = 'goldLine' | 'primary' | 'primaryEdge' | 'onPrimary' | 'outline' | 'edge' | 'scrim';

export type ColorName = Tone | Surface | Accent;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
  /** The ground behind a figure in a severity colour. */
  bands: Record<SeverityBand, { backgroundColor: string; borderColor: string }>;
  heat: Record<'none' | 'low' | 'middle' | 'high', { fill: string; text: string }>;
}

const filled = (color: string): Theme['bands'][SeverityBand] => ({
  backgroundColor: color,
  borderColor: color,
});

const outlined = (color: string): Theme['bands'][SeverityBand] => ({
  backgroundColor: 'transparent',
  borderColor: color,
});

export const THEMES = {
  dark: {
    scheme: 'dark',
    colors: {
      page: '#0D0F1A',
      card: '#1A1D2E',
      raised: '#222639',
      selected: '#363231',
      text: '#E9E9EF',
      muted: '#A9ACBD',
      goldText: '#E8C468',
      danger: '#F28B8B',
      mild: '#7CC48A',
      moderate: '#E8A95B',
      severe: '#F28B8B',
      goldLine: '#D4A843',
      primary: '#D4A843',
      primaryEdge: '#D4A843',
      onPrimary: '#0D0F1A',
      outline: '#686D8A',
      edge: '#302E35',
      scrim: '#000000B8',
    },
    bands: { mild: filled('#2A383D'), moderate: filled('#3B3335'), severe: filled('#3D2F3D') },
    heat: {
      none: { fill: '#222639', text: '#A9ACBD' },
      low: { fill: '#3B3632', text: '#E9E9EF' },
      middle: { fill: '#6A5937', text: '#E9E9EF' },
      high: { fill: '#D4A843', text: '#0D0F1A' },
    },
  },
  dim: {
    scheme: 'dark',
    colors: {
      page: '#000000',
      card: '#080706',
      raised: '#0E0C09',
      selected: '#140F05',
      text: '#968C7D',
      muted: '#857C6E',
      goldText: '#9A7B38',
      danger: '#AE6A66',
      mild: '#5C8A63',
      moderate: '#A1763F',
      severe: '#AE6A66',
      goldLine: '#7A6029',
      primary: '#140F05',
      primaryEdge: '#7A6029',
      onPrimary: '#9A7B38',
      outline: '#625B50',
      edge: '#211B11',
      scrim: '#000000D9',
    },
    bands: {
      mild: outlined('#36513A'),
      moderate: outlined('#5E4525'),
      severe: outlined('#663E3C'),
    },
    heat: {
      none: { fill: '#0E0C09', text: '#857C6E' },
      low: { fill: '#1B1508', text: '#968C7D' },
      middle: { fill: '#2C220E', text: '#968C7D' },
      high: { fill: '#9A7B38', text: '#000000' },
    },
  },
  light: {
    scheme: 'light',
    colors: {
      page: '#F5F5F7',
      card: '#FFFFFF',
      raised: '#EAEAEF',
      selected: '#F8EFD9',
      text: '#1E2761',
      muted: '#5C6072',
      goldText: '#7A5A0E',
      danger: '#B3261E',
      mild: '#27692F',
      moderate: '#8F4E00',
      severe: '#B3261E',
      goldLine: '#A67C1B',
      primary: '#D4A843',
      primaryEdge: '#D4A843',
      onPrimary: '#0D0F1A',
      outline: '#83869A',
      edge: '#E6E1D5',
      scrim: '#0D0F1A80',
    },
    bands: { mild: filled('#E3F0E4'), moderate: filled('#FBEBD5'), severe: filled('#FBE4E2') },
    heat: {
      none: { fill: '#EAEAEF', text: '#5C6072' },
      low: { fill: '#F8EFD9', text: '#1E2761' },
      middle: { fill: '#EBD398', text: '#1E2761' },
      high: { fill: '#D4A843', text: '#0D0F1A' },
    },
  },
} as const satisfies Record<string, Theme>;

export type Appearance = keyof typeof THEMES | 'system';

export const APPEARANCES: Record<Appearance, { label: string }> = {
  dark: { label: 'Dark' },
  dim: { label: 'Dim' },
  light: { label: 'Light' },
  system: { label: 'System' },
};
