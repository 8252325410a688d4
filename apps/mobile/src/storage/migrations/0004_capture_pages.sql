ALTER TABLE `captures` ADD `parentId` text REFERENCES captures(id) ON DELETE cascade;--> statement-breakpoint
ALTER TABLE `captures` ADD `firstPageReading` text;--> statement-breakpoint
CREATE INDEX `captures_parent_id` ON `captures` (`parentId`) WHERE "parentId" is not null;