CREATE TABLE "waiting_text" (
	"table_name" text NOT NULL,
	"column_name" text NOT NULL,
	"row_id" uuid NOT NULL,
	"context" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
INSERT INTO "waiting_text"
SELECT 'mood_entries', 'rating', "id", 'mood rating:' || "user_id" || ':' || to_char("day", 'YYYY-MM-DD'),
	rpad(rating, greatest(length(rating), 128))
FROM "mood_entries", LATERAL (SELECT json_build_object('score', "score", 'tags', "tags")::text AS rating) AS plain
WHERE "score" IS NOT NULL;--> statement-breakpoint
INSERT INTO "waiting_text"
SELECT 'reports', 'reason', "id", 'report reason:' || "id", "reason" FROM "reports";--> statement-breakpoint
ALTER TABLE "mood_entries" ADD COLUMN "rating" text;--> statement-breakpoint
ALTER TABLE "mood_entries" DROP CONSTRAINT "mood_score_range";--> statement-breakpoint
ALTER TABLE "mood_entries" DROP COLUMN "score";--> statement-breakpoint
ALTER TABLE "mood_entries" DROP COLUMN "tags";--> statement-breakpoint
-- These write each table to a new file. An update or a dropped column would leave the old values on disk.
ALTER TABLE "mood_entries" ALTER COLUMN "rating" TYPE text USING NULL;--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "reason" TYPE text USING '';
