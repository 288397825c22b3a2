CREATE TABLE `journal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`sync_state` text NOT NULL,
	`deleted` integer NOT NULL,
	`recovered` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`base_updated_at` text,
	`base_epoch` text,
	`title` text,
	`first_line` text NOT NULL,
	`search_text` text NOT NULL,
	`body` text NOT NULL,
	`unanswered` text
);
--> statement-breakpoint
CREATE INDEX `journal_by_date` ON `journal_entries` (`deleted`,`created_at`);--> statement-breakpoint
CREATE INDEX `journal_by_sync_state` ON `journal_entries` (`sync_state`);--> statement-breakpoint
CREATE TABLE `mood_days` (
	`day` text PRIMARY KEY NOT NULL,
	`score` integer,
	`tags` text NOT NULL,
	`note` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_connections` (
	`id` text PRIMARY KEY NOT NULL,
	`connection` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`connection_id` text NOT NULL,
	`seq` integer NOT NULL,
	`sender_id` text NOT NULL,
	`client_temp_id` text NOT NULL,
	`body` text NOT NULL,
	`created_at` text NOT NULL,
	PRIMARY KEY(`connection_id`, `seq`)
);
--> statement-breakpoint
CREATE TABLE `chat_drafts` (
	`connection_id` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_outbox` (
	`position` integer PRIMARY KEY NOT NULL,
	`client_temp_id` text NOT NULL,
	`connection_id` text NOT NULL,
	`body` text NOT NULL,
	`created_at` text NOT NULL,
	`failures` integer NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chat_outbox_client_temp_id_unique` ON `chat_outbox` (`client_temp_id`);