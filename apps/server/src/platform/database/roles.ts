import pg from 'pg';

/** What `db.asUser` may touch. Row-level security narrows it to the user's own rows. */
const APP_GRANTS = [
  'select (id, role, display_name, suspended_at) on profiles',
  'select on therapist_profiles, listings, server_state',
  'select, insert on connections, messages, limit_hits',
  `update (status, updated_at, accepted_at, ended_by, last_seq,
     note, referral, note_unseen, waved_off_seq,
     client_read_seq, client_unread, client_unseen_since, client_emailed,
     therapist_read_seq, therapist_unread, therapist_unseen_since, therapist_emailed
   ) on connections`,
  'update (read_at) on messages',
  'select, insert, delete on blocks, shortlists',
  'select, insert, update on mood_entries, journal_entries, journal_sizes',
];

/** What the operator's `sql` command may touch. */
const OPERATOR_GRANTS = [
  'select, update (display_name) on profiles',
  `select, update (title, bio, credentials, licence_region, licensed_in, town, fees, specialties,
     languages, format, approach, accepting, verification, rejection_reason, reply_time, away_note,
     away_until
   ) on therapist_profiles`,
  'select, update (resolved_at) on reports',
  'select, insert, update, delete on content_items',
];

/**
 * Roles belong to the whole cluster. Naming them after the database's owner keeps one owner's
 * membership from opening another's database.
 */
export function roleNamesFor(owner: string) {
  return { app: `tf_app_${owner}`, operator: `tf_operator_${owner}` };
}

export type RoleNames = ReturnType<typeof roleNamesFor>;

function defineRole(name: string, grants: string[]): string {
  const role = pg.escapeIdentifier(name);
  // Another database of the cluster may have done either step, or be doing it now.
  return `
    do $role$ begin
      if to_regrole(${pg.escapeLiteral(role)}) is null then create role ${role} nologin; end if;
    exception when duplicate_object or unique_violation then null;
    end $role$;
    do $role$ begin
      if not pg_has_role(${pg.escapeLiteral(name)}, 'usage') then grant ${role} to current_user; end if;
    exception when unique_violation then null;
    end $role$;
    grant usage on schema public to ${role};
    revoke all on all tables in schema public from ${role};
    ${grants.map((grant) => `grant ${grant} to ${role};`).join('\n')}`;
}

/** A script that can be run any number of times. */
export function rolesScript({ app, operator }: RoleNames): string {
  return `
    ${defineRole(app, APP_GRANTS)}
    ${defineRole(operator, OPERATOR_GRANTS)}
    -- A temporary table could carry a trigger out of the operator's statement.
    do $temp$ begin
      execute format('revoke temporary on database %I from public', current_database());
    end $temp$;`;
}
