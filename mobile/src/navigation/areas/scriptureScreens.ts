import type { ScreenMap } from '../screenMap';

export const SCRIPTURE_SCREENS: ScreenMap = {};
