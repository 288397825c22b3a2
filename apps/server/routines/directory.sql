-- Keeps `listings` in step with profiles, whether the app changed them or the operator's plain SQL.

-- The contract's foldForSearch, which a test holds it to.
create or replace function fold_for_search(typed text) returns text
language plpgsql immutable strict as $$
begin
  -- In the C locale, lower() knows only A to Z.
  typed := lower(translate(normalize(typed, nfkd),
    'ẞÆŒØĐÐĦŁÞΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЂЄЅІЈЉЊЋЏҐ',
    'ßæœøđðħłþαβγδεζηθικλμνξοπρστυφχψωабвгдежзиклмнопрстуфхцчшщъыьэюяђєѕіјљњћџґ'));
  typed := regexp_replace(typed,
    '[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670''‘’ʼ`]', '', 'g');
  typed := translate(typed, 'øđðħłıς', 'oddhliσ');
  typed := replace(replace(replace(replace(typed, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');
  return btrim(regexp_replace(typed, '[\s\u2010-\u2015.,-]+', ' ', 'g'));
end $$;

-- Müller is also typed as Mueller, and Mueller as Müller or Muller.
create or replace function spellings_of(name text) returns text
language sql immutable strict as $$
  select string_agg(distinct spelling, e'\n') from unnest(array[
    fold_for_search(name),
    fold_for_search(regexp_replace(regexp_replace(normalize(name, nfd),
      '(?<=[aouAOU])\u0308|(?<=[øØ])', 'e', 'g'), '(?<=[aA])\u030a', 'a', 'g')),
    regexp_replace(fold_for_search(name), '(?<=[aou])e|(?<=a)a', '', 'g')
  ]) as spelling
$$;

create or replace function relist(ids uuid[]) returns void
language plpgsql as $$
begin
  -- A rename and an edit run one at a time, so that the second sees the first.
  perform from therapist_profiles where user_id = any(ids) for no key update;
  delete from listings where user_id = any(ids);
  insert into listings
    (user_id, name, town, licensed_in, countries, specialties, languages, format, accepting)
  select user_id, spellings_of(display_name),
    case when 'in_person' = any(format) then fold_for_search(town) else '' end,
    licensed_in, array(select distinct left(unnest(licensed_in), 2)),
    array(select fold_for_search(unnest(specialties))),
    array(select fold_for_search(unnest(languages))),
    format, accepting
  from therapist_profiles join profiles on id = user_id
  where user_id = any(ids)
    -- What "listed" means.
    and verification = 'verified' and cardinality(specialties) > 0 and suspended_at is null;
end $$;

create or replace function is_listed(therapist_id uuid) returns boolean
language sql stable as $$ select exists (select from listings where user_id = therapist_id) $$;

create or replace function relist_changed() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_table_name = 'profiles' then
    perform relist(array[new.id]);
  else
    perform relist(array[new.user_id]);
  end if;
  return null;
end $$;

create or replace trigger relist after insert
or update of verification, town, licensed_in, specialties, languages, format, accepting
on therapist_profiles for each row execute function relist_changed();

create or replace trigger relist after update of display_name, suspended_at on profiles
for each row execute function relist_changed();

-- This file runs again after an upgrade or a restore, and the rules above may have changed.
select relist(array(select user_id from therapist_profiles));
