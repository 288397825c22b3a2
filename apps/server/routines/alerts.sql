-- The one rule for what a member has yet to see, whichever statement changed the connection.
-- Looking clears it: see recordSeen.
create or replace function track_unseen() returns trigger language plpgsql as $$
begin
  if new.status = 'pending' or new.therapist_unread > old.therapist_unread
    or new.note_unseen and new.ended_by = 'client' then
    new.therapist_unseen_since := coalesce(new.therapist_unseen_since, now());
  end if;
  if new.client_unread > old.client_unread or new.note_unseen and new.ended_by = 'therapist'
    or old.status = 'pending' and new.ended_by is distinct from 'client' then
    new.client_unseen_since := coalesce(new.client_unseen_since, now());
  end if;
  -- Answered or withdrawn, a request no longer waits for the therapist.
  if old.status = 'pending' then
    new.therapist_unseen_since := null;
    new.therapist_emailed := false;
  end if;
  return new;
end $$;

create or replace trigger track_unseen before insert or update of status, last_seq on connections
for each row execute function track_unseen();
