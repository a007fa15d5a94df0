INSERT INTO `settings` (`id`) VALUES (1);
--> statement-breakpoint
INSERT INTO `automation_state` (`id`) VALUES (1);
