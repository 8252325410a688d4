ALTER TABLE `captures` ADD `wasUploaded` integer;--> statement-breakpoint
ALTER TABLE `captures` ADD `expiresAt` integer;--> statement-breakpoint
ALTER TABLE `captures` ADD `alternatives` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `captures` ADD `alternativeKinds` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `captures` ADD `readingProblem` text;--> statement-breakpoint
UPDATE `captures` SET `status` = 'checking', `pendingReason` = NULL
WHERE `status` = 'pending' AND `sensitivity` = 'unchecked';--> statement-breakpoint
UPDATE `captures` SET `wasUploaded` = 0, `expiresAt` = `createdAt` + 86400000
WHERE `status` = 'blockedSensitive';--> statement-breakpoint
/* The 24 hours of an undecided photo start now. The next launch sweep moves its image. */
UPDATE `captures` SET
	`status` = 'undecided',
	`pendingReason` = NULL,
	`wasUploaded` = 0,
	`expiresAt` = max(`createdAt`, unixepoch() * 1000) + 86400000,
	`imagePath` = 'blocked/' || `id` || '.jpg',
	`textLines` = '[]',
	`translation` = NULL,
	`searchText` = ''
WHERE `status` = 'pending' AND `sensitivity` = 'unsure';
