import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

import type { ScreenMap } from '../screenMap';

export const NOTIFICATION_SCREENS: ScreenMap = { Notifications: NotificationsScreen };
