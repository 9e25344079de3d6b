/** What is drawn on top of a photo looks the same in every theme. */
export const PHOTO_COLORS = {
  foreground: '#FFFFFF',
  scrim: '#0F0D0BB3',
  cropShade: '#15141399',
  cropGrid: '#FFFFFF66',
  lighten: '#FFFFFF',
  darken: '#000000',
};
