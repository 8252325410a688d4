ALTER TABLE `captures` ADD `tag` text;--> statement-breakpoint
CREATE INDEX `captures_tag` ON `captures` (`tag`,`createdAt`);--> statement-breakpoint
ALTER TABLE `expenses` ADD `tax` text;--> statement-breakpoint
ALTER TABLE `expenses` ADD `tag` text;--> statement-breakpoint
CREATE INDEX `expenses_tag` ON `expenses` (`tag`,`createdAt`);--> statement-breakpoint
/* The record of a logged card gains the card's extracted tax, so that the card stays done.
   A tax that the user has typed needs parsing: its card offers to update the expense instead. */
UPDATE `captures`
SET `completedActions` = json_set(`completedActions`, '$.logExpense.input.tax', `fields` ->> '$.tax')
WHERE `id` IN (SELECT `captureId` FROM `expenses`)
	AND CASE WHEN json_valid(`fields`) AND json_valid(`edits`) AND json_valid(`completedActions`) THEN
		`edits` ->> '$.tax' IS NULL
		AND CAST(`fields` ->> '$.tax' AS real)
			BETWEEN 0.01 AND CAST(`completedActions` ->> '$.logExpense.input.amount' AS real)
	END;--> statement-breakpoint
/* The tax does not apply to an amount or a currency that was changed under Expenses. */
UPDATE `expenses` SET `tax` = (
	SELECT `completedActions` ->> '$.logExpense.input.tax' FROM `captures`
	WHERE `captures`.`id` = `expenses`.`captureId`
		AND CASE WHEN json_valid(`completedActions`) THEN
			`completedActions` ->> '$.logExpense.input.amount' = `expenses`.`amount`
			AND `completedActions` ->> '$.logExpense.input.currency' = `expenses`.`currency`
		END
);
