import { z } from 'zod';

import { subjectNameSchema } from './sessions/session';

export const CLIMB_LENGTHS = [25, 40, 50] as const;
export const REST_LENGTHS = [3, 5, 10] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', 'en', 'ja'] as const;

export const settingsSchema = z.object({
    climbMinutes: z.literal(CLIMB_LENGTHS).catch(25),
    restMinutes: z.literal(REST_LENGTHS).catch(5),
    theme: z.enum(THEME_CHOICES).catch('system'),
    language: z.enum(LANGUAGE_CHOICES).catch('system'),
    shouldKeepAwake: z.boolean().catch(true),
    chimeOn: z.boolean().catch(true),
    soundOn: z.boolean().catch(false),
    volume: z.number().min(0).max(1).catch(0.6),
    hasOnboarded: z.boolean().catch(false),
    /** The subject of the next climb. */
    subject: subjectNameSchema.catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** What a backup carries. */
export const portableSettingsSchema = settingsSchema.omit({ hasOnboarded: true, subject: true });

export type PortableSettings = z.infer<typeof portableSettingsSchema>;
