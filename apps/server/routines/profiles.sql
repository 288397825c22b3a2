-- What follows from a change to a profile, whether the app made it or the operator's plain SQL.

create or replace function clear_rejection_reason() returns trigger
language plpgsql as $$
begin
  if new.verification <> 'rejected' then
    new.rejection_reason := null;
  end if;
  return new;
end $$;

create or replace trigger clear_reason before insert or update on therapist_profiles
for each row execute function clear_rejection_reason();

-- An application is ready for review, and the operator hears of it, once this is empty.
create or replace function missing_for_review(therapist therapist_profiles) returns text[]
language sql immutable as $$
  select array_remove(array[
    case when therapist.title = '' then 'title' end,
    case when therapist.credentials = '' then 'credentials' end,
    case when therapist.licence_region = '' and therapist.licensed_in = '{}' then 'licence_region' end
  ], null)
$$;

create or replace function awaits_review(therapist therapist_profiles) returns boolean
language sql immutable as $$
  select therapist.verification = 'pending' and missing_for_review(therapist) = '{}'
$$;

create or replace function follow_therapist_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if awaits_review(new) and not awaits_review(old) then
    perform enqueue_job('mail_application', new.user_id);
  end if;
  if new.verification <> old.verification and new.verification <> 'pending' then
    perform enqueue_job('mail_decision', new.user_id);
  end if;
  if new.verification = 'rejected' then
    insert into reviews (user_id, last_rejection)
    values (new.user_id, coalesce(new.rejection_reason, 'No reason was given.'))
    on conflict (user_id) do update set last_rejection = excluded.last_rejection;
  end if;
  -- A rejected therapist cannot accept, so their requests would wait for ever.
  if new.verification <> old.verification and new.verification = 'rejected' then
    perform enqueue_job('announce_connection', id) from end_connections(new.user_id, '{pending}') id;
  end if;
  if (new.photo_url, new.reply_time, new.away_note, new.away_until)
    is distinct from (old.photo_url, old.reply_time, old.away_note, old.away_until)
    or new.verification <> old.verification
      and exists (select from connections where therapist_id = new.user_id) then
    perform enqueue_job('announce_person', new.user_id);
  end if;
  return null;
end $$;

create or replace trigger follow after update on therapist_profiles
for each row execute function follow_therapist_change();

create or replace function follow_profile_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform enqueue_job('announce_person', new.id);
  return null;
end $$;

create or replace trigger follow after update on profiles for each row
when ((new.display_name, new.suspended_at) is distinct from (old.display_name, old.suspended_at))
execute function follow_profile_change();
