import { z } from 'zod';

import { changeTimesSchema } from './settingChanges';
import { localeSchema, timestampSchema, type Locale } from '../fields';

export const THEME_MODES = ['light', 'dark', 'system'] as const;
export const COLOR_THEMES = ['lavender', 'olive', 'river', 'clay', 'rose'] as const;
export const TEXT_SIZES = ['default', 'large', 'largest'] as const;

export const displaySettingsSchema = z.object({
  locale: localeSchema,
  themeMode: z.enum(THEME_MODES),
  colorTheme: z.enum(COLOR_THEMES),
  textSize: z.enum(TEXT_SIZES),
});
export type DisplaySettings = z.infer<typeof displaySettingsSchema>;

export const DEFAULT_APPEARANCE: Omit<DisplaySettings, 'locale'> = {
  themeMode: 'system',
  colorTheme: 'lavender',
  textSize: 'default',
};

export const userSettingsSchema = displaySettingsSchema.extend({
  timezone: z.string(),
  guidelinesAcceptedAt: timestampSchema.nullable(),
  faithRecordsConsentedAt: timestampSchema.nullable(),
  mutedConversationIds: z.array(z.string()),
  lastTargetGroupIds: z.array(z.string()),
  changeTimes: changeTimesSchema,
  /** The group whose reading leads on a day when several schedules have one. */
  preferredScheduleId: z.string().optional(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export function createDefaultSettings(locale: Locale, timezone: string): UserSettings {
  return {
    ...DEFAULT_APPEARANCE,
    locale,
    timezone,
    guidelinesAcceptedAt: null,
    faithRecordsConsentedAt: null,
    mutedConversationIds: [],
    lastTargetGroupIds: [],
  };
}
