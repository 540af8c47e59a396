CREATE TABLE "deleted_secrets" (
	"hash" text PRIMARY KEY NOT NULL,
	"deleted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP TABLE "day_totals";--> statement-breakpoint
ALTER TABLE "scores" ADD COLUMN "cover" jsonb;--> statement-breakpoint
-- The accounts that exist get no digest, so each is counted afresh at its next sync.
ALTER TABLE "profiles"
	ADD COLUMN "revision" bigint DEFAULT 0 NOT NULL,
	ADD COLUMN "session_count" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "digest" bigint,
	ADD COLUMN "stored_bytes" bigint DEFAULT 0 NOT NULL,
	ADD COLUMN "glows" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ALTER COLUMN "digest" SET DEFAULT 0;--> statement-breakpoint
DROP INDEX "profiles_nearby";--> statement-breakpoint
CREATE INDEX "profiles_above" ON "profiles" USING btree (((greatest(last_active_at, climbing_until) at time zone 'UTC')::date),"cumulative_meters",greatest(last_active_at, climbing_until) desc);--> statement-breakpoint
CREATE INDEX "profiles_below" ON "profiles" USING btree (((greatest(last_active_at, climbing_until) at time zone 'UTC')::date),"cumulative_meters",greatest(last_active_at, climbing_until));--> statement-breakpoint
DROP INDEX "sessions_changes";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "bytes" integer, ADD COLUMN "early_minutes" smallint[];--> statement-breakpoint
-- Only the Tokyo day of a minute's arrival is known. It was early for certain if it cannot have
-- ended before ten minutes past the end of that day.
UPDATE "sessions" SET
	"bytes" = octet_length("copy"::text),
	"early_minutes" = ARRAY(
		SELECT nth FROM unnest("arrival_days") WITH ORDINALITY AS arrival(day, nth)
		WHERE ("copy" ->> 'startedAt')::bigint / 60000 + nth > (day + 1)::bigint * 1440 - 540 + 10
	);--> statement-breakpoint
ALTER TABLE "sessions"
	ALTER COLUMN "bytes" SET NOT NULL,
	ALTER COLUMN "early_minutes" SET NOT NULL,
	DROP COLUMN "arrival_days";--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_changes" ON "sessions" USING btree ("profile_id","change") WHERE change > 0;
