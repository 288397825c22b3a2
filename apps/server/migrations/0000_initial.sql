CREATE TYPE "public"."connection_status" AS ENUM('pending', 'active', 'declined', 'ended');--> statement-breakpoint
CREATE TYPE "public"."content_kind" AS ENUM('meditation', 'breathing', 'exercise', 'sleep_sound', 'story');--> statement-breakpoint
CREATE TYPE "public"."reply_time" AS ENUM('hours', 'day', 'few_days', 'week');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('client', 'therapist');--> statement-breakpoint
CREATE TYPE "public"."session_format" AS ENUM('online', 'in_person');--> statement-breakpoint
CREATE TYPE "public"."verification" AS ENUM('pending', 'verified', 'rejected');--> statement-breakpoint
CREATE SEQUENCE "public"."directory_revisions" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"last_used_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_guesses" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"read_at" timestamp(3) with time zone,
	"client_temp_id" text NOT NULL,
	CONSTRAINT "messages_in_order" PRIMARY KEY("connection_id","seq"),
	CONSTRAINT "messages_sent_once" UNIQUE("connection_id","sender_id","client_temp_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"client_id" uuid NOT NULL,
	"therapist_id" uuid NOT NULL,
	"request_message" text,
	"status" "connection_status" DEFAULT 'pending' NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"accepted_at" timestamp(3) with time zone,
	"ended_by" "user_role",
	"last_seq" integer DEFAULT 0 NOT NULL,
	"client_read_seq" integer DEFAULT 0 NOT NULL,
	"client_unread" integer DEFAULT 0 NOT NULL,
	"client_unseen_since" timestamp(3) with time zone,
	"client_emailed" boolean DEFAULT false NOT NULL,
	"therapist_read_seq" integer DEFAULT 0 NOT NULL,
	"therapist_unread" integer DEFAULT 0 NOT NULL,
	"therapist_unseen_since" timestamp(3) with time zone,
	"therapist_emailed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "content_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "content_kind" NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"category" text,
	"duration_sec" integer NOT NULL,
	"audio_url" text,
	"cover_url" text,
	"loop" boolean,
	"transcript" text,
	"synthetic_voice" boolean DEFAULT false NOT NULL,
	"breathing_pattern" jsonb,
	"steps" text[],
	"published" boolean DEFAULT false NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "title_must_not_be_blank" CHECK (btrim("content_items"."title") <> ''),
	CONSTRAINT "duration_sec_must_be_positive" CHECK ("content_items"."duration_sec" > 0),
	CONSTRAINT "audio_url_must_be_a_path_on_this_server" CHECK ("content_items"."audio_url" ~ '^/[^/]'),
	CONSTRAINT "cover_url_must_be_a_path_on_this_server" CHECK ("content_items"."cover_url" ~ '^/[^/]'),
	CONSTRAINT "published_audio_needs_an_audio_url" CHECK (not "content_items"."published" or "content_items"."kind" in ('breathing', 'exercise') or "content_items"."audio_url" is not null),
	CONSTRAINT "published_breathing_needs_a_breathing_pattern" CHECK (not "content_items"."published" or "content_items"."kind" <> 'breathing' or "content_items"."breathing_pattern" is not null),
	CONSTRAINT "breathing_pattern_needs_whole_inhale_hold_exhale_and_cycles" CHECK ("content_items"."breathing_pattern" is null or concat_ws(' ',
        "content_items"."breathing_pattern" -> 'inhale', "content_items"."breathing_pattern" -> 'hold',
        "content_items"."breathing_pattern" -> 'exhale', "content_items"."breathing_pattern" -> 'cycles'
      ) ~ '^[1-9][0-9]{0,2} [0-9]{1,3} [1-9][0-9]{0,2} [1-9][0-9]{0,2}$')
);
--> statement-breakpoint
CREATE TABLE "starter_items_loaded" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"run_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text,
	"body" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"epoch" text NOT NULL,
	"recovered" boolean NOT NULL,
	"deleted" boolean NOT NULL,
	"writes" uuid[] NOT NULL,
	"change_number" bigint NOT NULL,
	CONSTRAINT "journal_changes" UNIQUE("user_id","change_number")
);
--> statement-breakpoint
ALTER TABLE "journal_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "mood_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"score" smallint,
	"tags" text[] NOT NULL,
	"note" text,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"change_number" bigint NOT NULL,
	CONSTRAINT "one_mood_a_day" UNIQUE("user_id","day"),
	CONSTRAINT "mood_changes" UNIQUE("user_id","change_number"),
	CONSTRAINT "mood_score_range" CHECK ("mood_entries"."score" between 1 and 5)
);
--> statement-breakpoint
ALTER TABLE "mood_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "user_role" NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"reminder_time" time(0),
	"email_alerts" boolean DEFAULT true NOT NULL,
	"suspended_at" timestamp(3) with time zone,
	CONSTRAINT "profiles_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "therapist_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"credentials" text DEFAULT '' NOT NULL,
	"licence_region" text DEFAULT '' NOT NULL,
	"specialties" text[] DEFAULT '{}' NOT NULL,
	"languages" text[] DEFAULT '{}' NOT NULL,
	"format" "session_format"[] DEFAULT '{}' NOT NULL,
	"approach" text DEFAULT '' NOT NULL,
	"photo_url" text,
	"accepting" boolean DEFAULT true NOT NULL,
	"verification" "verification" DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"reply_time" "reply_time",
	"away_note" text DEFAULT '' NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "photo_is_on_this_server" CHECK ("therapist_profiles"."photo_url" like '/photos/%')
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
ALTER TABLE "blocks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid,
	"reported_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"resolved_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "limit_hits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"key_id" text NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "server_state_one_row" CHECK ("server_state"."only_row")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_connection_id_connections_id_fk" FOREIGN KEY ("connection_id") REFERENCES "public"."connections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mood_entries" ADD CONSTRAINT "mood_entries_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "therapist_profiles" ADD CONSTRAINT "therapist_profiles_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_profiles_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_profiles_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_profiles_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_id_profiles_id_fk" FOREIGN KEY ("reported_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_connection_per_client" ON "connections" USING btree ("client_id") WHERE "connections"."status" in ('pending', 'active');--> statement-breakpoint
CREATE INDEX "connections_by_client" ON "connections" USING btree ("client_id","created_at","id");--> statement-breakpoint
CREATE INDEX "connections_by_therapist" ON "connections" USING btree ("therapist_id","created_at","id");--> statement-breakpoint
CREATE INDEX "connections_unseen_by_client" ON "connections" USING btree ("client_unseen_since") WHERE "connections"."client_unseen_since" is not null and not "connections"."client_emailed";--> statement-breakpoint
CREATE INDEX "connections_unseen_by_therapist" ON "connections" USING btree ("therapist_unseen_since") WHERE "connections"."therapist_unseen_since" is not null and not "connections"."therapist_emailed";--> statement-breakpoint
CREATE INDEX "jobs_by_time" ON "jobs" USING btree ("run_at");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_wait_once" ON "jobs" USING btree ("kind","subject_id") WHERE "jobs"."attempts" = 0;--> statement-breakpoint
CREATE INDEX "therapist_profiles_by_revision" ON "therapist_profiles" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_by_reported" ON "reports" USING btree ("reported_id");--> statement-breakpoint
CREATE INDEX "limit_hits_by_key" ON "limit_hits" USING btree ("key","expires_at");--> statement-breakpoint
CREATE POLICY "members_read" ON "messages" AS PERMISSIVE FOR SELECT TO public USING (exists (select from "connections" where "connections"."id" = "messages"."connection_id"));--> statement-breakpoint
CREATE POLICY "members_send" ON "messages" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("messages"."sender_id" = nullif(current_setting('app.user_id', true), '')::uuid and exists (select from "connections" where "connections"."id" = "messages"."connection_id" and "connections"."status" = 'active'));--> statement-breakpoint
CREATE POLICY "recipients_mark_read" ON "messages" AS PERMISSIVE FOR UPDATE TO public USING ("messages"."sender_id" <> nullif(current_setting('app.user_id', true), '')::uuid and exists (select from "connections" where "connections"."id" = "messages"."connection_id"));--> statement-breakpoint
CREATE POLICY "members_read" ON "connections" AS PERMISSIVE FOR SELECT TO public USING (nullif(current_setting('app.user_id', true), '')::uuid in ("connections"."client_id", "connections"."therapist_id"));--> statement-breakpoint
CREATE POLICY "members_change" ON "connections" AS PERMISSIVE FOR UPDATE TO public USING (nullif(current_setting('app.user_id', true), '')::uuid in ("connections"."client_id", "connections"."therapist_id"));--> statement-breakpoint
CREATE POLICY "clients_ask" ON "connections" AS PERMISSIVE FOR INSERT TO public WITH CHECK ("connections"."client_id" = nullif(current_setting('app.user_id', true), '')::uuid and "connections"."status" = 'pending');--> statement-breakpoint
CREATE POLICY "only_the_owner" ON "journal_entries" AS PERMISSIVE FOR ALL TO public USING ("journal_entries"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("journal_entries"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "only_the_owner" ON "mood_entries" AS PERMISSIVE FOR ALL TO public USING ("mood_entries"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("mood_entries"."user_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "blockers_decide" ON "blocks" AS PERMISSIVE FOR ALL TO public USING ("blocks"."blocker_id" = nullif(current_setting('app.user_id', true), '')::uuid) WITH CHECK ("blocks"."blocker_id" = nullif(current_setting('app.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "blocks_bind_both" ON "blocks" AS PERMISSIVE FOR SELECT TO public USING ("blocks"."blocked_id" = nullif(current_setting('app.user_id', true), '')::uuid);