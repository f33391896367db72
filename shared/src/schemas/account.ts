import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { daySchema, idSchema, requiredTextSchema, timeSchema, timestampSchema } from './fields.ts';

export const THEMES = ['dark', 'light', 'chalkboard-green', 'chalkboard-black'] as const;
export const ACCENTS = ['blue', 'teal', 'purple', 'pink', 'yellow'] as const;
export const FONTS = ['system', 'handwriting-a', 'handwriting-b'] as const;
export const REMINDER_SLOTS = ['evening', 'morning'] as const;

/** Below the 64 notifications that iOS keeps for an app. */
export const MAX_ARMED_REMINDERS = 60;

const BAD_EMAIL = 'Enter an e-mail address, such as name@example.org.';
const emailSchema = z.string(BAD_EMAIL).trim().toLowerCase().max(254, BAD_EMAIL).pipe(z.email(BAD_EMAIL));

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string('Enter the six-digit code.')
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(/^\d{6}$/, 'Enter the six-digit code.'),
});

export const profileSchema = z.object({
  displayName: requiredTextSchema('your name', LIMITS.displayNameLength),
});

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const preferencesSchema = z.object({
  theme: z.enum(THEMES),
  accent: z.enum(ACCENTS),
  font: z.enum(FONTS),
  eveningTime: timeSchema,
  morningTime: timeSchema,
  emailReminders: z.boolean(),
  timeZone: z.string().max(64).refine(isTimeZone, 'That time zone is not known.'),
  updatedAt: timestampSchema,
});
export type Preferences = z.output<typeof preferencesSchema>;

/** Fields left out keep their value. */
export const preferencesUpdateSchema = preferencesSchema.partial();

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'dark',
  accent: 'blue',
  font: 'system',
  eveningTime: '20:00',
  morningTime: '07:00',
  emailReminders: true,
  timeZone: 'UTC',
  updatedAt: new Date(0).toISOString(),
};

export const pushTokenSchema = z.object({ token: z.string().min(1).max(200).nullable() });

export const armedRemindersSchema = z.object({
  reminders: z
    .array(
      z.object({
        day: daySchema,
        slot: z.enum(REMINDER_SLOTS),
        entryIds: z.array(idSchema).max(LIMITS.entriesPerNotice),
      }),
    )
    .max(MAX_ARMED_REMINDERS),
});
export type ArmedReminder = z.output<typeof armedRemindersSchema>['reminders'][number];

export interface User {
  id: string;
  email: string;
  displayName: string;
  familyId: string | null;
  pushToken: string | null;
  createdAt: string;
  preferences: Preferences;
}

export interface SignedIn {
  token: string;
  user: User;
}
