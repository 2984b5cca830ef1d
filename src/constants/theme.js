/** The design tokens, for Tailwind classes and SVG alike. LOOK.md explains them. */

const SKY_COLORS = {
  'on-sky': '#FFFFFF',
  'on-sky-inverse': '#141C3F',
  'sky-fill': 'rgba(255, 255, 255, 0.16)',
  'sky-halo': 'rgba(255, 255, 255, 0.09)',
  'sky-border': 'rgba(255, 255, 255, 0.3)',
  'sky-shade': 'rgba(11, 18, 48, 0.32)',
  'sky-glow': '#FFC978',
  'sun-top': '#FFE9B8',
  'sun-bottom': '#FFB562',
  'on-sun': '#7A3B2A',
  knob: '#FFFFFF',
};

export const THEME_COLORS = {
  light: {
    ...SKY_COLORS,
    page: '#FBF8F2',
    'page-bottom': '#F1F5EE',
    'glow-top': '#FFDDB8',
    'glow-bottom': '#D3EBD9',
    surface: 'rgba(255, 255, 255, 0.72)',
    solid: '#FFFFFF',
    sheet: '#F8F8F3',
    glass: 'rgba(255, 254, 250, 0.88)',
    edge: '#FFFFFF',
    ink: '#14201A',
    muted: '#55615B',
    primary: '#2A6B3F',
    'on-primary': '#FFFFFF',
    danger: '#B92533',
    'on-danger': '#FFFFFF',
    warning: '#855800',
    divider: 'rgba(20, 32, 26, 0.08)',
    control: 'rgba(20, 32, 26, 0.06)',
    thumb: '#FFFFFF',
    'track-on': '#3A9457',
    'track-off': 'rgba(20, 32, 26, 0.2)',
    scrim: 'rgba(12, 20, 16, 0.34)',
    toast: '#1B2A22',
    'on-toast': '#FFFFFF',
    'toast-accent': '#8FE0A4',
  },
  dark: {
    ...SKY_COLORS,
    page: '#0D1426',
    'page-bottom': '#0E211F',
    'glow-top': '#33295E',
    'glow-bottom': '#123B31',
    surface: 'rgba(255, 255, 255, 0.07)',
    solid: '#222E38',
    sheet: '#17222D',
    glass: 'rgba(30, 42, 52, 0.88)',
    edge: 'rgba(255, 255, 255, 0.1)',
    ink: '#F1F5F4',
    muted: '#A9B6BC',
    primary: '#74D28C',
    'on-primary': '#08200F',
    danger: '#FF969A',
    'on-danger': '#330A0D',
    warning: '#F7C453',
    divider: 'rgba(255, 255, 255, 0.09)',
    control: 'rgba(255, 255, 255, 0.08)',
    thumb: 'rgba(255, 255, 255, 0.18)',
    'track-on': '#3A9457',
    'track-off': 'rgba(255, 255, 255, 0.22)',
    scrim: 'rgba(2, 6, 12, 0.62)',
    toast: '#E9F1EC',
    'on-toast': '#14201A',
    'toast-accent': '#23603A',
  },
};

export const FONT_FAMILIES = {
  regular: 'RedditSans-Regular',
  medium: 'RedditSans-Medium',
  semibold: 'RedditSans-SemiBold',
  bold: 'RedditSans-Bold',
};

/** Styles, because Tailwind's shadow classes show through translucent fills on Android. */
export const SHADOWS = {
  card: { boxShadow: '0 4px 14px rgba(20, 32, 26, 0.05)' },
  knob: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.18)' },
  floating: { boxShadow: '0 8px 22px rgba(10, 20, 15, 0.14)' },
};

/** The last hour of each sky, in order; later hours are night again. */
export const SKIES = [
  { lastHour: 3, stops: ['#0B1230', '#1B2A5C', '#1F4A55'], hasGlow: false },
  { lastHour: 8, stops: ['#27356B', '#7A4A86', '#B9533F'], hasGlow: true },
  { lastHour: 16, stops: ['#14508F', '#1C6FA8', '#1F7F86'], hasGlow: true },
  { lastHour: 20, stops: ['#3A2668', '#8E3A6B', '#B5502A'], hasGlow: true },
];

/** The hours whose skies decorate pictures that show no alarm. */
export const NIGHT_HOUR = 0;
export const DAWN_HOUR = 6;

export const SPRING = { damping: 26, stiffness: 340, mass: 1 };
export const FADE_MS = 180;

/** A second tap within this time counts as part of a double tap. */
export const DOUBLE_TAP_MS = 500;
