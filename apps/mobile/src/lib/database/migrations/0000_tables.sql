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