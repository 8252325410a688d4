DROP INDEX `captures_created_at`;--> statement-breakpoint
CREATE INDEX `captures_created_at_search_text` ON `captures` (`createdAt`,`searchText`);