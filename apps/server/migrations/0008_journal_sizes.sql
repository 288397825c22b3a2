CREATE TABLE "journal_sizes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"bytes" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "journal_sizes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "journal_sizes" ADD CONSTRAINT "journal_sizes_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE POLICY "only_the_owner" ON "journal_sizes" AS PERMISSIVE FOR ALL TO public USING ("journal_sizes"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("journal_sizes"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);