CREATE TABLE "listings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"specialties" text[] NOT NULL,
	"languages" text[] NOT NULL,
	"format" "session_format"[] NOT NULL,
	"accepting" boolean NOT NULL
);
--> statement-breakpoint
DROP INDEX "therapist_profiles_by_revision";--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_user_id_therapist_profiles_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."therapist_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "listings_by_specialty" ON "listings" USING gin ("specialties");--> statement-breakpoint
CREATE INDEX "listings_by_language" ON "listings" USING gin ("languages");--> statement-breakpoint
ALTER TABLE "therapist_profiles" DROP COLUMN "revision";--> statement-breakpoint
DROP SEQUENCE "public"."directory_revisions";--> statement-breakpoint
DROP FUNCTION IF EXISTS stamp_therapist, follow_profile_change CASCADE;
