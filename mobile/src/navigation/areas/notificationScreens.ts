import type { ScreenMap } from '../screenMap';

export const NOTIFICATION_SCREENS: ScreenMap = {};
