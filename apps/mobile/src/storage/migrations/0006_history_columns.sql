DROP INDEX `notes_capture_id`;--> statement-breakpoint
CREATE INDEX `notes_capture_id_created_at` ON `notes` (`captureId`,`createdAt`);--> statement-breakpoint
ALTER TABLE `captures` ADD `isToDo` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `captures` ADD `keyValues` text;--> statement-breakpoint
ALTER TABLE `captures` ADD `agenda` text;--> statement-breakpoint
ALTER TABLE `captures` ADD `lastAgendaDate` text;--> statement-breakpoint
ALTER TABLE `captures` ADD `derivedVersion` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX `captures_is_to_do_created_at` ON `captures` (`isToDo`,`createdAt`);--> statement-breakpoint
CREATE INDEX `captures_last_agenda_date` ON `captures` (`lastAgendaDate`);--> statement-breakpoint
CREATE INDEX `captures_derived_version` ON `captures` (`derivedVersion`);