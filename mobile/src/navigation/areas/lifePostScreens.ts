import type { ScreenMap } from '../screenMap';

export const LIFE_POST_SCREENS: ScreenMap = {};
