/** The meanings that colour carries. Each has a text colour and a tint that the text reads on. */
export type Tone = 'neutral' | 'orange' | 'green' | 'amber' | 'red' | 'blue' | 'purple';

const fills = { brand: '#FF6A00', onBrand: '#1A1A1A', assistant: '#8453FF', onAssistant: '#FFFFFF' };

const light = {
  ...fills,
  background: '#FAFAFA',
  surface: '#FFFFFF',
  card: '#FFFFFF',
  text: '#1A1A1A',
  muted: '#69707E',
  border: '#E5E7EB',
  /** The edge of a field or an unticked control, which must be seen at 3:1. */
  outline: '#8A909B',
  scrim: '#11131599',
  neutral: '#4B5260',
  orange: '#B34A00',
  green: '#157C3B',
  amber: '#976106',
  red: '#D01212',
  blue: '#0B60EB',
  purple: '#733CFF',
};

export type ColorName = keyof typeof light;

export interface Theme {
  dark: boolean;
  colors: Record<ColorName, string>;
  /** Opaque, so that contrast does not depend on what lies beneath. */
  tints: Record<Tone, string>;
}

export const lightTheme: Theme = {
  dark: false,
  colors: light,
  tints: {
    neutral: '#F3F4F6',
    orange: '#FFF2E8',
    green: '#E9F9EF',
    amber: '#FEF5E1',
    red: '#FEF1F1',
    blue: '#EEF5FF',
    purple: '#F6F2FF',
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...fills,
    background: '#111315',
    surface: '#1C1F22',
    card: '#24272A',
    text: '#E5E7EB',
    muted: '#B4B9C1',
    border: '#303338',
    outline: '#747A84',
    scrim: '#000000B3',
    neutral: '#B4B9C1',
    orange: '#FF6D05',
    green: '#22C55E',
    amber: '#F59E0B',
    red: '#F26C6C',
    blue: '#5E98F8',
    purple: '#A582FF',
  },
  tints: {
    neutral: '#2D3035',
    orange: '#3D2A1D',
    green: '#1D382B',
    amber: '#3A311F',
    red: '#3C2A2D',
    blue: '#243043',
    purple: '#302D44',
  },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Space = keyof typeof space;

export const radius = { control: 12, row: 14, card: 18, pill: 999 } as const;

export const size = {
  target: 44,
  button: 52,
  header: 54,
  tabBar: 60,
  readableWidth: 640,
  /** From this window width, a screen may put two panes side by side. */
  wideScreen: 900,
} as const;

// The lines are tall enough for Devanagari's marks above and below the letters.
export const typeScale = {
  title: { fontSize: 28, lineHeight: 38, fontWeight: '800' },
  headline: { fontSize: 20, lineHeight: 28, fontWeight: '800' },
  header: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  large: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  section: { fontSize: 13, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 18, fontWeight: '400' },
} as const;
