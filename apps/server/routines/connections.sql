-- Devices take the version with the later updated_at, so it must rise with every change.
create or replace function later_than(previous timestamptz) returns timestamptz
language sql as $$
  select greatest(clock_timestamp(), previous + interval '1 millisecond')
$$;

-- Ends a person's connections with neither member as the author: they were deleted, suspended or delisted.
-- Returns their ids.
create or replace function end_connections(person uuid, statuses connection_status[])
returns setof uuid language plpgsql as $$
begin
  -- Everything that locks several connections does so in this order.
  perform from connections where person in (client_id, therapist_id) order by id for update;
  return query
    update connections set status = 'ended', updated_at = later_than(updated_at)
    where person in (client_id, therapist_id) and status = any(statuses)
    returning id;
end $$;
