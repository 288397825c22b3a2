CREATE TABLE `chat_lost_messages` (
	`connection_id` text NOT NULL,
	`seq` integer NOT NULL,
	`sender_id` text NOT NULL,
	`client_temp_id` text NOT NULL,
	`body` text NOT NULL,
	`created_at` text NOT NULL,
	`checked` integer NOT NULL,
	PRIMARY KEY(`connection_id`, `sender_id`, `client_temp_id`)
);
