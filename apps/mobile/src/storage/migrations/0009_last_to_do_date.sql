DROP INDEX `captures_is_to_do_created_at`;--> statement-breakpoint
ALTER TABLE `captures` ADD `lastToDoDate` text;--> statement-breakpoint
CREATE INDEX `captures_to_do` ON `captures` (`isToDo`,`createdAt`,`lastToDoDate`);