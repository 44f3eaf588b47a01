CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `login_events` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text,
	`email` text NOT NULL,
	`device_id` text NOT NULL,
	`at` text NOT NULL,
	`outcome` text NOT NULL,
	`is_pushed` integer DEFAULT false NOT NULL
);
