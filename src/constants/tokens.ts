export const SPACE = { none: 0, hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const TYPE = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 18,
  title: 20,
  display: 28,
} as const;

export const WEIGHT = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const TRACKING = { capitals: 0.8 } as const;

export const RADIUS = { mark: 3, cell: 6, input: 10, button: 12, card: 16, pill: 22 } as const;

export const LINE = { thin: 1, thick: 2 } as const;

export const ICON = { small: 18, regular: 22, large: 26, hero: 44 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.35 } as const;

export const SIZE = {
  dot: 6,
  swatch: 10,
  target: 44,
  button: 52,
  largeButton: 60,
  tabBar: 56,
  textArea: 120,
  swipeAction: 144,
  dialog: 420,
  column: 680,
} as const;

export const CHART = {
  plot: 120,
  headroom: 8,
  bar: 20,
  axisLabel: 64,
  rowLabel: 96,
  cell: 40,
  cellHeight: 28,
} as const;
