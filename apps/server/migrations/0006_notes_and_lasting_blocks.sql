ALTER TABLE "blocks" DROP CONSTRAINT "blocks_blocked_id_profiles_id_fk";
--> statement-breakpoint
ALTER TABLE "blocks" DROP CONSTRAINT "blocks_blocker_id_blocked_id_pk";--> statement-breakpoint
ALTER TABLE "blocks" ALTER COLUMN "blocked_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "region" text;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "referral" text;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "waved_off_seq" integer;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "note_unseen" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "connections" ADD COLUMN "reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "peer_id" uuid;--> statement-breakpoint
UPDATE "blocks" SET "peer_id" = "blocked_id";--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_peer_id_pk" PRIMARY KEY("blocker_id","peer_id");--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "blocks" ALTER COLUMN "created_at" SET DEFAULT now();--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "address_hash" text;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "requests_to_remind_of" ON "connections" USING btree ("created_at") WHERE "connections"."status" = 'pending' and not "connections"."reminded";--> statement-breakpoint
CREATE INDEX "blocks_by_address" ON "blocks" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "reports_by_address" ON "reports" USING btree ("address_hash");