CREATE TABLE "suspensions" (
	"identity_key" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "suspensions_user" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "daily_use" (
	"identity_key" text NOT NULL,
	"kind" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "daily_use_identity_key_kind_pk" PRIMARY KEY("identity_key","kind")
);
--> statement-breakpoint
CREATE TABLE "deleted_categories" (
	"greeting_id" uuid PRIMARY KEY NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"category_name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_user_id" uuid NOT NULL,
	"reported_user_id" uuid,
	"company_id" uuid NOT NULL,
	"thread_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thread_mails" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "thread_mails_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"blocker_user_id" uuid NOT NULL,
	"blocker_side" text NOT NULL,
	"blocked_key" text NOT NULL,
	CONSTRAINT "blocks_between" UNIQUE("blocker_user_id","blocker_side","blocked_key")
);
--> statement-breakpoint
CREATE TABLE "thread_texts" (
	"thread_id" uuid NOT NULL,
	"slot" integer NOT NULL,
	"text" text NOT NULL,
	"grams" integer[] NOT NULL,
	CONSTRAINT "thread_texts_thread_id_slot_pk" PRIMARY KEY("thread_id","slot")
) PARTITION BY HASH ("thread_id");
--> statement-breakpoint
DO $$ BEGIN FOR n IN 0..15 LOOP
  EXECUTE format('CREATE TABLE thread_texts_%1$s PARTITION OF thread_texts FOR VALUES WITH (MODULUS 16, REMAINDER %1$s)', n);
END LOOP; END $$;
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_notices" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "logo_aspect" real DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "contact_phone_extension" text;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "last_sender" text DEFAULT 'caller' NOT NULL;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "seen_by_caller" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "seen_by_holder" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "block_by_caller" uuid;--> statement-breakpoint
ALTER TABLE "threads" ADD COLUMN "block_by_holder" uuid;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "is_keyless" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "seal" jsonb;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "replaced" jsonb;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "replaced_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "checked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "deleted_categories" ADD CONSTRAINT "deleted_categories_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_mails" ADD CONSTRAINT "thread_mails_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_mails" ADD CONSTRAINT "thread_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_user_id_users_id_fk" FOREIGN KEY ("blocker_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deleted_categories_by_owner" ON "deleted_categories" USING btree ("owner_user_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_user_id");--> statement-breakpoint
CREATE INDEX "thread_mails_by_user" ON "thread_mails" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "thread_texts_by_grams" ON "thread_texts" USING gin ("grams") WITH (fastupdate=false);--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_block_by_caller_blocks_id_fk" FOREIGN KEY ("block_by_caller") REFERENCES "public"."blocks"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_block_by_holder_blocks_id_fk" FOREIGN KEY ("block_by_holder") REFERENCES "public"."blocks"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "threads_by_time" ON "threads" USING btree ("last_message_at");--> statement-breakpoint
CREATE INDEX "threads_open" ON "threads" USING btree ("caller_user_id","company_id") WHERE "threads"."status" = 'open';--> statement-breakpoint
CREATE INDEX "threads_needing_reply" ON "threads" USING btree ("company_id","last_message_at","id") WHERE "threads"."status" = 'open' and "threads"."last_sender" = 'caller';--> statement-breakpoint
CREATE INDEX "threads_blocked_by_caller" ON "threads" USING btree ("block_by_caller") WHERE "threads"."block_by_caller" is not null;--> statement-breakpoint
CREATE INDEX "threads_blocked_by_holder" ON "threads" USING btree ("block_by_holder") WHERE "threads"."block_by_holder" is not null;--> statement-breakpoint
CREATE INDEX "videos_unchecked" ON "videos" USING btree ("declared_seq") WHERE "videos"."status" = 'ready' and "videos"."checked_at" is null;--> statement-breakpoint
CREATE INDEX "videos_replaced_until_index" ON "videos" USING btree ("replaced_until") WHERE "videos"."replaced_until" is not null;--> statement-breakpoint
ALTER TABLE "videos" DROP COLUMN "breakdowns";--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_id" UNIQUE("id");--> statement-breakpoint
-- A waiting send used to carry its own copy of the category's name.
INSERT INTO "deleted_categories" ("greeting_id", "owner_user_id", "category_name")
SELECT ("picked"->>'greetingId')::uuid, "companies"."owner_user_id", "picked"->>'categoryName'
FROM (SELECT "send"->'body'->'categoryWhenPosted' AS "picked", "send"->'body'->>'companyId' AS "company_id" FROM "waiting_sends") AS "waiting"
JOIN "companies" ON "companies"."id"::text = "waiting"."company_id"
WHERE "picked"->>'categoryName' IS NOT NULL AND "companies"."owner_user_id" IS NOT NULL
  AND NOT EXISTS (SELECT FROM "greetings" WHERE "greetings"."id"::text = "picked"->>'greetingId')
ON CONFLICT DO NOTHING;--> statement-breakpoint
-- The rule of search changed. The server indexes again each name that has no grams.
UPDATE "companies" SET "name_grams" = '{}';--> statement-breakpoint
-- A side that has nothing unread has seen the other's messages. One that has, saw those that it answered.
UPDATE "threads" SET
  "last_sender" = CASE WHEN coalesce("last"."by_holder", 0) > coalesce("last"."by_caller", 0) THEN 'holder' ELSE 'caller' END,
  "seen_by_caller" = coalesce((
    SELECT max("seq") FROM "messages"
    WHERE "thread_id" = "threads"."id" AND "sender_user_id" IS DISTINCT FROM "caller_user_id"
      AND (NOT "unread_for_caller" OR "seq" < "last"."by_caller")
  ), 0),
  "seen_by_holder" = coalesce((
    SELECT max("seq") FROM "messages"
    WHERE "thread_id" = "threads"."id" AND "sender_user_id" = "caller_user_id"
      AND (NOT "unread_for_holder" OR "seq" < "last"."by_holder")
  ), 0)
FROM (
  SELECT "thread_id" AS "of_thread",
    max("seq") FILTER (WHERE "sender_user_id" = "caller_user_id") AS "by_caller",
    max("seq") FILTER (WHERE "sender_user_id" IS DISTINCT FROM "caller_user_id") AS "by_holder"
  FROM "messages" JOIN "threads" ON "threads"."id" = "thread_id" GROUP BY "thread_id"
) AS "last"
WHERE "last"."of_thread" = "threads"."id";
