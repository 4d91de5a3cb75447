CREATE TABLE "achievements" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "achievements_user_id_code_pk" PRIMARY KEY("user_id","code")
);
--> statement-breakpoint
CREATE TABLE "level_characters" (
	"user_id" uuid NOT NULL,
	"character_id" text NOT NULL,
	"acquired_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "level_characters_user_id_character_id_pk" PRIMARY KEY("user_id","character_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"day" date NOT NULL,
	"timezone" text NOT NULL,
	"goal_min" integer NOT NULL,
	"focus_min" integer,
	"xp" integer NOT NULL,
	"counted" boolean NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "sessions_id_user_id_pk" PRIMARY KEY("id","user_id")
);
--> statement-breakpoint
CREATE TABLE "user_progress" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"checkpoint" jsonb NOT NULL,
	"total_xp" integer NOT NULL,
	"latest_streak" jsonb,
	"auto_end_at" timestamp (3) with time zone,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "weekly_scores" (
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"xp" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "weekly_scores_user_id_week_start_pk" PRIMARY KEY("user_id","week_start")
);
--> statement-breakpoint
ALTER TABLE "achievements" ADD CONSTRAINT "achievements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "level_characters" ADD CONSTRAINT "level_characters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_progress" ADD CONSTRAINT "user_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_scores" ADD CONSTRAINT "weekly_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_user_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_live_index" ON "sessions" USING btree ("user_id") WHERE "sessions"."status" = 'live';--> statement-breakpoint
CREATE INDEX "sessions_counted_day_index" ON "sessions" USING btree ("user_id","day") WHERE "sessions"."counted";