-- A therapist's cached profile gains the new fields, so that it opens before the server has answered.
UPDATE `stored_values` SET `value` = json_insert(`value`,
  '$.therapist.licensed_in', json('[]'),
  '$.therapist.town', '',
  '$.therapist.fees', '',
  '$.therapist.away_until', NULL,
  '$.therapist.listed', json(iif(json_extract(`value`, '$.therapist.verification') = 'verified'
    AND json_array_length(`value`, '$.therapist.specialties') > 0, 'true', 'false')),
  '$.therapist.missing_for_review', json((
    SELECT json_group_array(field.key) FROM json_each(`stored_values`.`value`, '$.therapist') AS field
    WHERE field.key IN ('title', 'credentials', 'licence_region') AND field.value = ''))
) WHERE `key` = 'profile' AND json_type(`value`, '$.therapist') = 'object';
