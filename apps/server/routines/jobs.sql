-- Touching a job that already waits locks it, so it cannot start before this change is visible.
create or replace function enqueue_job(job_kind text, subject uuid) returns void
language sql as $$
  insert into jobs (kind, subject_id) values (job_kind, subject)
  on conflict (kind, subject_id) where attempts = 0 do update set run_at = jobs.run_at
$$;
