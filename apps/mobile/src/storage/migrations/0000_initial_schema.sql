CREATE TABLE `captures` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` integer NOT NULL,
	`capturedAt` text NOT NULL,
	`imagePath` text NOT NULL,
	`imageWidth` integer NOT NULL,
	`imageHeight` integer NOT NULL,
	`tileSourcePath` text,
	`cutoutPath` text,
	`status` text NOT NULL,
	`pendingReason` text,
	`failureReason` text,
	`sensitivity` text NOT NULL,
	`attemptCount` integer NOT NULL,
	`countedMonthKey` text,
	`kind` text NOT NULL,
	`sourceLang` text,
	`title` text NOT NULL,
	`searchText` text NOT NULL,
	`completedActions` text NOT NULL,
	`suggestedActions` text NOT NULL,
	`fields` text,
	`edits` text NOT NULL,
	`uncertainFields` text NOT NULL,
	`confirmedFields` text NOT NULL,
	`fieldRegions` text NOT NULL,
	`translation` text,
	`recognizedText` text NOT NULL,
	`textLines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `captures_created_at` ON `captures` (`createdAt`);--> statement-breakpoint
CREATE INDEX `captures_kind_created_at` ON `captures` (`kind`,`createdAt`);--> statement-breakpoint
CREATE INDEX `captures_status` ON `captures` (`status`);--> statement-breakpoint
CREATE INDEX `captures_counted_month_key` ON `captures` (`countedMonthKey`);--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`captureId` text NOT NULL,
	`createdAt` integer NOT NULL,
	`role` text NOT NULL,
	`isSpoken` integer NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`captureId`) REFERENCES `captures`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_messages_capture_id` ON `chat_messages` (`captureId`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`captureId` text,
	`createdAt` integer NOT NULL,
	`merchant` text NOT NULL,
	`date` text NOT NULL,
	`amount` text NOT NULL,
	`currency` text NOT NULL,
	`category` text NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`captureId`) REFERENCES `captures`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `expenses_date` ON `expenses` (`date`);--> statement-breakpoint
CREATE INDEX `expenses_capture_id` ON `expenses` (`captureId`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`captureId` text,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`title` text NOT NULL,
	`searchText` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`captureId`) REFERENCES `captures`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `notes_created_at` ON `notes` (`createdAt`);--> statement-breakpoint
CREATE INDEX `notes_capture_id` ON `notes` (`captureId`);