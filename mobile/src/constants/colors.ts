// Every text and background pair here has a contrast of 5:1 or more.

export const NEUTRAL_COLORS = {
  light: {
    background: '#FFFFFF',
    surface: '#FAF4ED',
    surfaceRaised: '#FFFFFF',
    border: '#ECE5DC',
    text: '#1D1A17',
    textSecondary: '#6B6259',
    inverse: '#1D1A17',
    onInverse: '#FFFFFF',
    danger: '#B8321F',
    dangerSurface: '#FCEBE7',
    backdrop: '#0F0D0B73',
  },
  dark: {
    background: '#151413',
    surface: '#211F1D',
    surfaceRaised: '#2B2825',
    border: '#34302C',
    text: '#F2EEE9',
    textSecondary: '#ABA298',
    inverse: '#F2EEE9',
    onInverse: '#151413',
    danger: '#FF9585',
    dangerSurface: '#3A211D',
    backdrop: '#000000A6',
  },
};

export const ACCENT_COLORS = {
  lavender: {
    light: { accent: '#5B54B8', accentSurface: '#EEECFB', onAccent: '#FFFFFF' },
    dark: { accent: '#B4B1F4', accentSurface: '#2B2945', onAccent: '#17153A' },
  },
  olive: {
    light: { accent: '#4A6B35', accentSurface: '#EBF2E3', onAccent: '#FFFFFF' },
    dark: { accent: '#AFD093', accentSurface: '#252F1E', onAccent: '#15200C' },
  },
  river: {
    light: { accent: '#17688A', accentSurface: '#E3F1F7', onAccent: '#FFFFFF' },
    dark: { accent: '#8CCBE6', accentSurface: '#1B2F38', onAccent: '#08202B' },
  },
  clay: {
    light: { accent: '#A04A22', accentSurface: '#FBECE2', onAccent: '#FFFFFF' },
    dark: { accent: '#F0AC88', accentSurface: '#3A271D', onAccent: '#2C1406' },
  },
  rose: {
    light: { accent: '#A83A62', accentSurface: '#FBE9EF', onAccent: '#FFFFFF' },
    dark: { accent: '#F3A3BF', accentSurface: '#3B222B', onAccent: '#2F0D1A' },
  },
};

/** The tints of the four post topics, also used for avatars, group tiles and status. */
export const TINT_COLORS = {
  meditation: {
    light: { foreground: '#5B54B8', background: '#EEECFB' },
    dark: { foreground: '#B4B1F4', background: '#2B2945' },
  },
  grace: {
    light: { foreground: '#36694F', background: '#E4F1E9' },
    dark: { foreground: '#9CD3B4', background: '#1F3028' },
  },
  thanks: {
    light: { foreground: '#8A5A0B', background: '#FCF0D8' },
    dark: { foreground: '#EFC777', background: '#372C16' },
  },
  prayer: {
    light: { foreground: '#A5432F', background: '#FCEAE4' },
    dark: { foreground: '#F4A895', background: '#3A241F' },
  },
};

/** Each has a contrast of 3:1 or more against the background. */
export const CHART_COLORS = {
  light: { meditations: '#5B54B8', lifePosts: '#C4861A', attendanceDays: '#559C77' },
  dark: { meditations: '#B4B1F4', lifePosts: '#EFC777', attendanceDays: '#7DBB98' },
};
