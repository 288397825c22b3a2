ALTER TABLE `mood_days` ADD `base` text;--> statement-breakpoint
ALTER TABLE `mood_days` ADD `unanswered` text;--> statement-breakpoint
UPDATE `mood_days` SET `base` = json_object('score', `score`, 'tags', json(`tags`), 'note', `note`, 'updatedAt', `updated_at`) WHERE `sync_state` = 'synced';
