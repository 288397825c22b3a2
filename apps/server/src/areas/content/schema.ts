import { CONTENT_KINDS, type BreathingPattern } from '@therapist-finder/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, integer, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../platform/database/columns';

export const contentKind = pgEnum('content_kind', CONTENT_KINDS);

// Operators write this table by hand, so its checks are named for what they ask.
export const contentItems = pgTable(
  'content_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: contentKind().notNull(),
    title: text().notNull(),
    description: text().notNull().default(''),
    /** Null stands for the kind's own name. */
    category: text(),
    duration_sec: integer().notNull(),
    audio_url: text(),
    cover_url: text(),
    /** Null lets the kind decide: sounds loop, and nothing else does. */
    loop: boolean(),
    transcript: text(),
    synthetic_voice: boolean().notNull().default(false),
    /** A sleep sound to offer behind it. One that is deleted or unpublished is left out. */
    suggested_sound_id: uuid(),
    breathing_pattern: jsonb().$type<BreathingPattern>(),
    steps: text().array(),
    published: boolean().notNull().default(false),
    /** Lowest first on its shelf, then newest. The starter catalog counts from 1. */
    position: integer().notNull().default(0),
    created_at: instant().notNull().default(NOW),
  },
  (item) => [
    check('title_must_not_be_blank', sql`btrim(${item.title}) <> ''`),
    check('duration_sec_must_be_positive', sql`${item.duration_sec} > 0`),
    check('audio_url_must_be_a_path_on_this_server', sql`${item.audio_url} ~ '^/[^/]'`),
    check('cover_url_must_be_a_path_on_this_server', sql`${item.cover_url} ~ '^/[^/]'`),
    check(
      'published_audio_needs_an_audio_url',
      sql`not ${item.published} or ${item.kind} in ('breathing', 'exercise') or ${item.audio_url} is not null`,
    ),
    check(
      'published_breathing_needs_a_breathing_pattern',
      sql`not ${item.published} or ${item.kind} <> 'breathing' or ${item.breathing_pattern} is not null`,
    ),
    check(
      'breathing_pattern_needs_whole_inhale_hold_exhale_and_cycles',
      sql`${item.breathing_pattern} is null or concat_ws(' ',
        ${item.breathing_pattern} -> 'inhale', ${item.breathing_pattern} -> 'hold',
        ${item.breathing_pattern} -> 'exhale', ${item.breathing_pattern} -> 'cycles'
      ) ~ '^[1-9][0-9]{0,2} [0-9]{1,3} [1-9][0-9]{0,2} [1-9][0-9]{0,2}$'`,
    ),
  ],
);

/** A digest of each column's value, by the column's name. A null value has none. */
export type ColumnDigests = Partial<Record<string, string>>;

/** Starter items that have been loaded once, so that a deleted one does not come back. */
export const starterItemsLoaded = pgTable('starter_items_loaded', {
  id: uuid().primaryKey(),
  /** Of the item as last loaded. A column that no longer matches was edited by the operator. */
  digests: jsonb().$type<ColumnDigests>().notNull().default({}),
});
