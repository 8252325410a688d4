ALTER TABLE `chat_messages` ADD `questionId` text;--> statement-breakpoint
ALTER TABLE `chat_messages` ADD `details` text;--> statement-breakpoint
ALTER TABLE `chat_messages` ADD `entryId` text;--> statement-breakpoint
-- Each stored answer belongs to the last question before it.
UPDATE `chat_messages` SET `questionId` = (
	SELECT `question`.`id` FROM `chat_messages` AS `question`
	WHERE `question`.`captureId` = `chat_messages`.`captureId`
		AND `question`.`role` = 'user'
		AND `question`.`rowid` < `chat_messages`.`rowid`
	ORDER BY `question`.`rowid` DESC LIMIT 1
) WHERE `role` = 'assistant';
