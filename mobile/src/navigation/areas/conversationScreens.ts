import type { ScreenMap } from '../screenMap';

export const CONVERSATION_SCREENS: ScreenMap = {};
