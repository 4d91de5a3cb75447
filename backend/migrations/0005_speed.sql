ALTER TABLE "user_progress" ADD COLUMN "session_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "user_progress_live_index" ON "user_progress" USING btree ("user_id","auto_end_at") WHERE "user_progress"."auto_end_at" is not null;--> statement-breakpoint
CREATE INDEX "weekly_scores_board_index" ON "weekly_scores" USING btree ("week_start","user_id","xp","reached_at");--> statement-breakpoint
CREATE INDEX "users_username_prefix_index" ON "users" USING btree ("username" text_pattern_ops);