import type { ScreenMap } from '../screenMap';

export const JOURNAL_SCREENS: ScreenMap = {};
