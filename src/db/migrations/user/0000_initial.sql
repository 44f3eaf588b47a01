CREATE TABLE `articles` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`sku` text,
	`unit` text NOT NULL,
	`archived` integer NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`contact_name` text,
	`phone` text,
	`email` text,
	`billing_ref` text,
	`notes` text,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `downloads` (
	`key` text PRIMARY KEY NOT NULL,
	`downloaded_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`document` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `key_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `machines` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`qr_code` text NOT NULL,
	`location_label` text NOT NULL,
	`customer_id` text NOT NULL,
	`installed_at` text,
	`merged_into_id` text
);
--> statement-breakpoint
CREATE INDEX `machines_by_code` ON `machines` (lower("qr_code"));--> statement-breakpoint
CREATE INDEX `machines_by_customer` ON `machines` (`customer_id`,`location_label`);--> statement-breakpoint
CREATE INDEX `machines_by_merge_target` ON `machines` (`merged_into_id`) WHERE merged_into_id is not null;--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`row_id` text NOT NULL,
	`push_order` integer NOT NULL,
	`error_code` text,
	`is_reverted` integer DEFAULT false NOT NULL,
	`change` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_row_id_unique` ON `outbox` (`row_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_push_order` ON `outbox` (`error_code`,`push_order`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`machine_id` text NOT NULL,
	`technician_id` text NOT NULL,
	`corrects_report_id` text,
	`sealed_at` text NOT NULL,
	`effective_at` text NOT NULL,
	`has_restock` integer NOT NULL,
	`has_removal` integer NOT NULL,
	`content_hash` text NOT NULL,
	`received_at` text,
	`audit_proof` text,
	`corrected_by_id` text,
	`content` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reports_by_machine` ON `reports` (`machine_id`,`effective_at`,`sealed_at`,`id`);--> statement-breakpoint
CREATE INDEX `reports_by_technician` ON `reports` (`technician_id`,`sealed_at`);--> statement-breakpoint
CREATE INDEX `reports_by_corrected_report` ON `reports` (`corrects_report_id`) WHERE corrects_report_id is not null;--> statement-breakpoint
CREATE TABLE `search_suffixes` (
	`suffix` text NOT NULL,
	`term` text NOT NULL,
	PRIMARY KEY(`suffix`, `term`)
);
--> statement-breakpoint
CREATE TABLE `search_terms` (
	`scope` text NOT NULL,
	`term` text NOT NULL,
	`sort_key` text NOT NULL,
	`row_id` text NOT NULL,
	PRIMARY KEY(`row_id`, `term`)
);
--> statement-breakpoint
CREATE INDEX `search_terms_by_term` ON `search_terms` (`scope`,`term`,`sort_key`,`row_id`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`report_id` text NOT NULL,
	`key` text NOT NULL,
	`uploaded_at` text,
	`error_code` text,
	PRIMARY KEY(`report_id`, `key`)
);
--> statement-breakpoint
CREATE INDEX `uploads_by_key` ON `uploads` (`key`);--> statement-breakpoint
CREATE INDEX `uploads_by_time` ON `uploads` (`uploaded_at`);--> statement-breakpoint
CREATE TABLE `used_articles` (
	`article_id` text PRIMARY KEY NOT NULL
);
