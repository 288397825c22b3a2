import {
  REPLY_TIMES,
  ROLES,
  SESSION_FORMATS,
  VERIFICATIONS,
  type Credentials,
} from '@therapist-finder/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  jsonb,
  pgEnum,
  pgTable,
  text,
  time,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytes, instant, NOW } from '../../platform/database/columns';

export const roleType = pgEnum('user_role', ROLES);
export const verificationType = pgEnum('verification', VERIFICATIONS);
export const sessionFormatType = pgEnum('session_format', SESSION_FORMATS);
export const replyTimeType = pgEnum('reply_time', REPLY_TIMES);

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  role: roleType().notNull(),
  display_name: text().notNull(),
  email: text().notNull().unique(),
  created_at: instant().notNull().default(NOW),
  reminder_time: time({ precision: 0 }),
  email_alerts: boolean().notNull().default(true),
  suspended_at: instant(),
});

/** A column naming the account that a row belongs to. The row goes when the account does. */
export const ownedBy = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

export const therapistProfiles = pgTable(
  'therapist_profiles',
  {
    user_id: ownedBy().primaryKey(),
    title: text().notNull().default(''),
    bio: text().notNull().default(''),
    credentials: text().notNull().default(''),
    licence_region: text().notNull().default(''),
    licensed_in: text().array().notNull().default([]),
    town: text().notNull().default(''),
    fees: text().notNull().default(''),
    specialties: text().array().notNull().default([]),
    languages: text().array().notNull().default([]),
    format: sessionFormatType().array().notNull().default([]),
    approach: text().notNull().default(''),
    photo_url: text(),
    accepting: boolean().notNull().default(true),
    verification: verificationType().notNull().default('pending'),
    rejection_reason: text(),
    reply_time: replyTimeType(),
    away_note: text().notNull().default(''),
    away_until: date(),
  },
  (table) => [
    check('photo_is_on_this_server', sql`${table.photo_url} like '/photos/%'`),
    check(
      'licensed_in_holds_iso_codes_in_capitals',
      sql`${table.licensed_in}::text ~ '^[{]([}]|([A-Z]{2}(-[A-Z]{2,3})?[,}])+)$'`,
    ),
  ],
);

/** What the operator has seen of a therapist and said about them. No edit of theirs changes it. */
export const reviews = pgTable('reviews', {
  user_id: ownedBy().primaryKey(),
  /** As `pending` last printed them. */
  shown_credentials: jsonb().$type<Credentials>(),
  /** Set by a trigger. */
  last_rejection: text(),
});

/** Kept in the database, so that every process has them and they go with their account. */
export const photos = pgTable('photos', {
  user_id: ownedBy().primaryKey(),
  /** Random, and new with each upload. */
  name: text().notNull().unique(),
  jpeg: bytes().notNull(),
});
