export const ILLUSTRATION_COLORS = {
  light: {
    sky: ['#DAD7F4', '#F7E3D3', '#FCE6C3'],
    water: ['#FFF6E4', '#C9C8F0'],
    sun: '#FFF9EC',
    haloOpacity: 0.35,
    hills: ['#DCC6BC', '#B9AC98', '#8C9075'],
    trunk: '#3F382F',
    leaves: ['#46523C', '#5D6B4C'],
    fruit: '#F3C577',
  },
  dark: {
    sky: ['#17162B', '#2E2B4E', '#4A4260'],
    water: ['#8D87B8', '#55517F'],
    sun: '#F3E9D2',
    haloOpacity: 0.07,
    hills: ['#3B3757', '#2D2B42', '#211F2E'],
    trunk: '#121119',
    leaves: ['#1A1926', '#242335'],
    fruit: '#E9C987',
  },
} as const;
