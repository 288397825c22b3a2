create or replace function remember_deletion() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into deleted_accounts values (old.id) on conflict do nothing;
  return null;
end $$;

create or replace trigger remember after delete on profiles
for each row execute function remember_deletion();
