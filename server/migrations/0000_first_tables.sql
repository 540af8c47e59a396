CREATE TYPE "public"."ranking_scope" AS ENUM('cumulative', 'week', 'day');--> statement-breakpoint
CREATE TABLE "day_totals" (
	"profile_id" uuid NOT NULL,
	"day" integer NOT NULL,
	"meters" integer NOT NULL,
	CONSTRAINT "day_totals_profile_id_day_pk" PRIMARY KEY("profile_id","day")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"key_hash" text NOT NULL,
	"cumulative_meters" bigint DEFAULT 0 NOT NULL,
	"last_change" bigint DEFAULT 0 NOT NULL,
	"climbing_until" timestamp with time zone,
	"last_active_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "profiles_display_name_unique" UNIQUE("display_name"),
	CONSTRAINT "profiles_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "score_counts" (
	"scope" "ranking_scope" NOT NULL,
	"period" integer NOT NULL,
	"level" smallint NOT NULL,
	"bucket" integer NOT NULL,
	"shard" smallint NOT NULL,
	"climbers" integer NOT NULL,
	CONSTRAINT "score_counts_pk" PRIMARY KEY("scope","period","level","bucket","shard")
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"profile_id" uuid NOT NULL,
	"scope" "ranking_scope" NOT NULL,
	"period" integer NOT NULL,
	"meters" bigint NOT NULL,
	CONSTRAINT "scores_profile_id_scope_period_pk" PRIMARY KEY("profile_id","scope","period")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"profile_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"copy" jsonb NOT NULL,
	"arrival_days" integer[] NOT NULL,
	CONSTRAINT "sessions_profile_id_id_pk" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "day_totals" ADD CONSTRAINT "day_totals_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_nearby" ON "profiles" USING btree ((("last_active_at" at time zone 'UTC')::date),"cumulative_meters","last_active_at");--> statement-breakpoint
CREATE INDEX "scores_ranked" ON "scores" USING btree ("scope","period","meters" DESC NULLS FIRST,"profile_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_changes" ON "sessions" USING btree ("profile_id","change");--> statement-breakpoint
CREATE INDEX "tokens_owner" ON "tokens" USING btree ("profile_id");