CREATE TABLE `assignments` (
	`id` text PRIMARY KEY NOT NULL,
	`course_id` text,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`deadline` integer NOT NULL,
	`memo` text,
	`done_at` integer,
	`reminder_offsets_minutes` text NOT NULL,
	`custom_reminder_at` integer,
	`series_id` text,
	`import_key` text,
	`is_user_edited` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`course_id`) REFERENCES `courses`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `assignments_deadline` ON `assignments` (`deadline`);--> statement-breakpoint
CREATE INDEX `assignments_incomplete` ON `assignments` (`deadline`) WHERE done_at IS NULL;--> statement-breakpoint
CREATE INDEX `assignments_custom_reminder` ON `assignments` (`custom_reminder_at`) WHERE custom_reminder_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `assignments_course` ON `assignments` (`course_id`,`deadline`);--> statement-breakpoint
CREATE INDEX `assignments_series` ON `assignments` (`series_id`) WHERE series_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `assignments_import_key` ON `assignments` (`import_key`) WHERE import_key IS NOT NULL;--> statement-breakpoint
CREATE TABLE `attendance_records` (
	`slot_id` text NOT NULL,
	`scheduled_date` text NOT NULL,
	`status` text NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`slot_id`, `scheduled_date`),
	FOREIGN KEY (`slot_id`) REFERENCES `course_slots`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `course_slots` (
	`id` text PRIMARY KEY NOT NULL,
	`course_id` text NOT NULL,
	`label` text,
	`room` text,
	`is_exam` integer NOT NULL,
	`notify` integer NOT NULL,
	`effective_from` text,
	`effective_until` text,
	`period_from` integer,
	`period_to` integer,
	`start_time` text,
	`end_time` text,
	`weekday` integer,
	`week_numbers` text,
	`date` text,
	FOREIGN KEY (`course_id`) REFERENCES `courses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "course_slots_time" CHECK((period_from >= 1 AND period_to >= period_from AND start_time IS NULL AND end_time IS NULL) IS TRUE OR (end_time > start_time AND period_from IS NULL AND period_to IS NULL) IS TRUE),
	CONSTRAINT "course_slots_recurrence" CHECK((weekday BETWEEN 0 AND 6 AND date IS NULL) IS TRUE OR (date IS NOT NULL AND weekday IS NULL AND week_numbers IS NULL))
);
--> statement-breakpoint
CREATE INDEX `course_slots_course` ON `course_slots` (`course_id`);--> statement-breakpoint
CREATE TABLE `courses` (
	`id` text PRIMARY KEY NOT NULL,
	`timetable_id` text NOT NULL,
	`name` text NOT NULL,
	`room` text,
	`instructor` text,
	`credits` real NOT NULL,
	`memo` text,
	`color` text NOT NULL,
	`absence_limit` integer,
	`notify_enabled` integer NOT NULL,
	`notify_minutes_before` integer NOT NULL,
	`notify_include_room` integer NOT NULL,
	`import_key` text,
	`is_user_edited` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `courses_timetable` ON `courses` (`timetable_id`);--> statement-breakpoint
CREATE TABLE `holidays` (
	`id` text PRIMARY KEY NOT NULL,
	`timetable_id` text NOT NULL,
	`name` text,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "holidays_order" CHECK(end_date >= start_date)
);
--> statement-breakpoint
CREATE INDEX `holidays_timetable` ON `holidays` (`timetable_id`);--> statement-breakpoint
CREATE TABLE `period_times` (
	`timetable_id` text NOT NULL,
	`period` integer NOT NULL,
	`start_time` text NOT NULL,
	`end_time` text NOT NULL,
	PRIMARY KEY(`timetable_id`, `period`),
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "period_times_order" CHECK(end_time > start_time)
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`start_at` integer,
	`end_at` integer,
	`start_date` text,
	`end_date` text,
	`location` text,
	`memo` text,
	`reminder_offset_minutes` integer,
	`series_id` text,
	`import_key` text,
	`is_user_edited` integer NOT NULL,
	`search_text` text NOT NULL,
	CONSTRAINT "plans_timing" CHECK((end_at >= start_at AND start_date IS NULL AND end_date IS NULL) IS TRUE OR (end_date >= start_date AND start_at IS NULL AND end_at IS NULL) IS TRUE)
);
--> statement-breakpoint
CREATE INDEX `plans_timed` ON `plans` (`end_at`,`start_at`);--> statement-breakpoint
CREATE INDEX `plans_all_day` ON `plans` (`end_date`,`start_date`);--> statement-breakpoint
CREATE INDEX `plans_series` ON `plans` (`series_id`) WHERE series_id IS NOT NULL;--> statement-breakpoint
CREATE INDEX `plans_import_key` ON `plans` (`import_key`) WHERE import_key IS NOT NULL;--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` integer PRIMARY KEY NOT NULL,
	`week_start` integer,
	`show_weekend` integer NOT NULL,
	`appearance` text NOT NULL,
	`default_course_offset_minutes` integer,
	`default_assignment_offsets_minutes` text NOT NULL,
	`default_plan_offset_minutes` integer,
	`last_backup_at` integer,
	CONSTRAINT "preferences_single_row" CHECK(id = 1)
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_type` text NOT NULL,
	`owner_id` text NOT NULL,
	`fire_at` integer NOT NULL,
	`os_notification_id` text
);
--> statement-breakpoint
CREATE TABLE `session_overrides` (
	`slot_id` text NOT NULL,
	`scheduled_date` text NOT NULL,
	`is_cancelled` integer NOT NULL,
	`new_date` text,
	`room` text,
	`start_time` text,
	`end_time` text,
	PRIMARY KEY(`slot_id`, `scheduled_date`),
	FOREIGN KEY (`slot_id`) REFERENCES `course_slots`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "session_overrides_time" CHECK((start_time IS NULL) = (end_time IS NULL) AND end_time > start_time)
);
--> statement-breakpoint
CREATE TABLE `substitute_days` (
	`timetable_id` text NOT NULL,
	`date` text NOT NULL,
	`source_date` text NOT NULL,
	PRIMARY KEY(`timetable_id`, `date`),
	FOREIGN KEY (`timetable_id`) REFERENCES `timetables`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "substitute_days_source" CHECK(source_date <> date)
);
--> statement-breakpoint
CREATE TABLE `timetables` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`days` text NOT NULL,
	`is_active` integer NOT NULL,
	`created_at` integer NOT NULL,
	`term_start` text,
	`term_end` text,
	CONSTRAINT "timetables_term" CHECK((term_start IS NULL) = (term_end IS NULL) AND term_end >= term_start)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `timetables_active` ON `timetables` (`is_active`) WHERE is_active = 1;