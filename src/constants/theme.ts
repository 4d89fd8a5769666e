import type { TextStyle } from 'react-native';

export type ColorScheme = 'dark' | 'light';

/** The first four are the traffic-light statuses. */
export type Tone = 'green' | 'amber' | 'red' | 'grey' | 'accent' | 'teal' | 'purple' | 'orange';

export interface ToneColors {
  /** Text and icons. Keeps a contrast of 4.5:1 on every surface and on `tint`. */
  foreground: string;
  /** Rings, bars and other graphics. */
  fill: string;
  /** A translucent background for pills, icon circles and selected options. */
  tint: string;
  /** The background of a whole card. */
  cardTint: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: {
    background: string;
    card: string;
    raised: string;
    border: string;
    /** The unfilled part of a ring or bar, and chart grid lines. */
    track: string;
    text: string;
    secondaryText: string;
    disabledText: string;
    action: string;
    onAction: string;
    /** Text on a tone's `fill`. */
    onFill: string;
    pressed: string;
    backdrop: string;
    shadow: string;
    tabBar: string;
    tabIndicator: string;
  };
  tones: Record<Tone, ToneColors>;
}

function createDarkTone(foreground: string, fill = foreground): ToneColors {
  return { foreground, fill, tint: `${fill}21`, cardTint: `${fill}14` };
}

/** `cardTint` is opaque, because a translucent tint turns dull on the grey background. */
function createLightTone(foreground: string, fill: string, cardTint: string): ToneColors {
  return { foreground, fill, tint: `${fill}1C`, cardTint };
}

export const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: {
    background: '#121212',
    card: '#1E1E1E',
    raised: '#2C2C2C',
    border: '#FFFFFF0F',
    track: '#FFFFFF1F',
    text: '#FFFFFF',
    secondaryText: '#A8A8A8',
    disabledText: '#6F6F6F',
    action: '#0A6FE8',
    onAction: '#FFFFFF',
    onFill: '#0B0F0C',
    pressed: '#FFFFFF1F',
    backdrop: '#000000A6',
    shadow: '#00000066',
    tabBar: '#252525',
    tabIndicator: '#FFFFFF24',
  },
  tones: {
    green: createDarkTone('#22C55E'),
    amber: createDarkTone('#FFC107'),
    red: createDarkTone('#FF6B6B'),
    grey: createDarkTone('#BDBDBD', '#A8A8A8'),
    accent: createDarkTone('#5AA9FF'),
    teal: createDarkTone('#2DD4BF'),
    purple: createDarkTone('#B79CFF'),
    orange: createDarkTone('#FF9F5A'),
  },
};

export const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: {
    background: '#F4F5F7',
    card: '#FFFFFF',
    raised: '#EBEDF0',
    border: '#0000000F',
    track: '#0000001A',
    text: '#15171A',
    secondaryText: '#5C6068',
    disabledText: '#A2A6AD',
    action: '#0A6FE8',
    onAction: '#FFFFFF',
    onFill: '#0B0F0C',
    pressed: '#00000014',
    backdrop: '#15171A73',
    shadow: '#15171A24',
    tabBar: '#FFFFFF',
    tabIndicator: '#15171A14',
  },
  tones: {
    green: createLightTone('#137537', '#1FB355', '#ECF9F0'),
    amber: createLightTone('#8A6100', '#F0AE00', '#FFF8E4'),
    red: createLightTone('#BF2424', '#F46A6A', '#FEF1F1'),
    grey: createLightTone('#5C6068', '#8B9099', '#FAFAFB'),
    accent: createLightTone('#0A62D0', '#4A9BF7', '#EDF5FF'),
    teal: createLightTone('#0B6E64', '#14B8A6', '#EAF9F7'),
    purple: createLightTone('#6941C6', '#9B7BF2', '#F5F2FE'),
    orange: createLightTone('#A84607', '#F5853A', '#FFF4EC'),
  },
};

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

// The weight is part of the font family: `fontWeight` on a bundled font falls back to the system font on Android.
export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontVariant: ['tabular-nums'] },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/**
 * Larger text grows less, as in Android's nonlinear font scaling. Headings thus stay larger than body text, and a long
 * German word fits on one line.
 */
export const MAX_FONT_SCALES: Record<keyof typeof TYPOGRAPHY, number> = {
  title: 1.3,
  figure: 1.5,
  section: 1.5,
  bodyStrong: 1.6,
  body: 1.6,
  label: 1.75,
  secondary: 1.75,
  captionStrong: 2,
  caption: 2,
};

export const SPACING = { tiny: 4, small: 8, gap: 12, gutter: 16, large: 24 } as const;

export const RADII = { control: 12, button: 14, card: 16, sheet: 20, tabBar: 28, round: 999 } as const;

export const SIZES = { touchTarget: 44, button: 52, addButton: 60 } as const;
