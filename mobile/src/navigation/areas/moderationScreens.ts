import type { ScreenMap } from '../screenMap';

export const MODERATION_SCREENS: ScreenMap = {};
