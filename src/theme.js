const brandColors = {
  brand: '#2C3D5B',
  accent: '#FFC933',
  onAccent: '#1E2B4F',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#CBD5E8',
  headerButton: 'rgba(255, 255, 255, 0.13)',
  backdrop: '#080E1C',
  badge: '#D5312A',
  swipeArchive: '#13754A',
  swipeDelete: '#C0302A',
  switchOn: '#1B9A5F',
  onSolid: '#FFFFFF',
  transparent: 'transparent',
};

const lightColors = {
  ...brandColors,
  header: '#2C3D5B',
  headerField: '#41547A',
  primary: '#2C3D5B',
  onPrimary: '#FFFFFF',
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEFF6',
  text: '#1E2B4F',
  textSecondary: '#5B6A88',
  border: '#E5EAF2',
  borderStrong: '#C9D2E3',
  chipBorder: '#DDE3EE',
  selectedSegment: '#FFFFFF',
  iconMuted: '#8592AD',
  star: '#C98A00',
  toast: '#131C33',
  info: '#2560D8',
  infoBackground: '#E7EFFE',
  success: '#13754A',
  successBackground: '#E1F5EA',
  warning: '#8A5700',
  warningBackground: '#FFF3D6',
  danger: '#C0302A',
  dangerBackground: '#FDE9E7',
};

const darkColors = {
  ...brandColors,
  header: '#1B2740',
  headerField: '#2A3A5C',
  primary: '#C9D8F5',
  onPrimary: '#111A2E',
  background: '#0D1424',
  surface: '#172138',
  surfaceMuted: '#22304D',
  text: '#EEF2FA',
  textSecondary: '#9DABC7',
  border: '#26334F',
  borderStrong: '#41527A',
  chipBorder: '#35456A',
  selectedSegment: '#41527A',
  iconMuted: '#6F7FA3',
  star: '#FFC933',
  toast: '#33456E',
  info: '#8AB4FF',
  infoBackground: '#1B3160',
  success: '#62D39B',
  successBackground: '#133527',
  warning: '#F3C566',
  warningBackground: '#3A2E10',
  danger: '#FF8F88',
  dangerBackground: '#44201F',
};

/** Background and text pairs for calendars and avatars. */
const lightPalette = {
  blue: {background: '#DCE8FF', text: '#1F4FB5'},
  orange: {background: '#FDE4D3', text: '#96440E'},
  green: {background: '#DDF3E6', text: '#12663F'},
  purple: {background: '#EBE1FB', text: '#5E35B1'},
  pink: {background: '#FCE0EA', text: '#A62456'},
  teal: {background: '#D8F1F4', text: '#0B6470'},
};

const darkPalette = {
  blue: {background: '#24407A', text: '#9DBEFF'},
  orange: {background: '#57341C', text: '#FFC8A0'},
  green: {background: '#1A4733', text: '#7FDFAA'},
  purple: {background: '#3F3070', text: '#C9B0FF'},
  pink: {background: '#5A2640', text: '#FFB8D3'},
  teal: {background: '#17454E', text: '#6FD8E6'},
};

const sharedTokens = {
  typography: {
    display: {fontSize: 32, lineHeight: 38, fontWeight: '700'},
    title: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
    heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
    barTitle: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
    body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
    row: {fontSize: 15, lineHeight: 20, fontWeight: '400'},
    detail: {fontSize: 14, lineHeight: 19, fontWeight: '400'},
    caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
    tag: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
    tab: {fontSize: 11, lineHeight: 14, fontWeight: '600'},
    micro: {
      fontSize: 10,
      lineHeight: 12,
      fontWeight: '500',
      letterSpacing: -0.2,
    },
  },
  fontWeights: {regular: '400', medium: '500', semibold: '600', bold: '700'},
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32},
  radii: {tag: 8, control: 12, card: 16, dialog: 20, sheet: 28, pill: 999},
  sizes: {
    button: 52,
    field: 50,
    chip: 34,
    avatar: 40,
    floatingButton: 56,
    tabBar: 64,
    toast: 56,
    touchTarget: 44,
  },
  motionDurationMs: 200,
  maxFontScale: 2,
};

/** A tone is the pair of color names that tags, tiles and notices use for one meaning. */
export const TONES = {
  neutral: {color: 'textSecondary', background: 'surfaceMuted'},
  primary: {color: 'text', background: 'surfaceMuted'},
  info: {color: 'info', background: 'infoBackground'},
  success: {color: 'success', background: 'successBackground'},
  warning: {color: 'warning', background: 'warningBackground'},
  danger: {color: 'danger', background: 'dangerBackground'},
};

// Shadows are style objects: styled-components turns `box-shadow` into props that Android ignores.
export const lightTheme = {
  ...sharedTokens,
  colorScheme: 'light',
  colors: lightColors,
  backdropOpacity: 0.55,
  calendarColors: lightPalette,
  palette: Object.values(lightPalette),
  shadows: {
    card: {boxShadow: '0 1px 3px rgba(30, 43, 79, 0.07)'},
    illustration: {boxShadow: '0 6px 16px rgba(30, 43, 79, 0.14)'},
    floating: {boxShadow: '0 6px 20px rgba(30, 43, 79, 0.18)'},
  },
};

export const darkTheme = {
  ...sharedTokens,
  colorScheme: 'dark',
  colors: darkColors,
  backdropOpacity: 0.78,
  calendarColors: darkPalette,
  palette: Object.values(darkPalette),
  shadows: {
    card: {},
    illustration: {},
    floating: {boxShadow: '0 6px 20px rgba(0, 0, 0, 0.45)'},
  },
};

/** Style interpolations: `padding: ${getSpacing('md')}; color: ${getColor('text')};` */
export const getColor = name => props => props.theme.colors[name];
export const getSpacing = name => props => `${props.theme.spacing[name]}px`;
export const getRadius = name => props => `${props.theme.radii[name]}px`;
export const getSize = name => props => `${props.theme.sizes[name]}px`;
