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
CREATE TABLE "thread_mails" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "thread_mails_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD COLUMN "id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_notices" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "logo_aspect" real DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "companies" ADD COLUMN "contact_phone_extension" text;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "is_keyless" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "seal" jsonb;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "replaced" jsonb;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "replaced_until" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "videos" ADD COLUMN "checked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "deleted_categories" ADD CONSTRAINT "deleted_categories_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_mails" ADD CONSTRAINT "thread_mails_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_mails" ADD CONSTRAINT "thread_mails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deleted_categories_by_owner" ON "deleted_categories" USING btree ("owner_user_id");--> statement-breakpoint
CREATE INDEX "thread_mails_by_user" ON "thread_mails" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_id" UNIQUE("id");--> statement-breakpoint
-- A waiting send used to carry its own copy of the category's name.
INSERT INTO "deleted_categories" ("greeting_id", "owner_user_id", "category_name")
SELECT ("picked"->>'greetingId')::uuid, "companies"."owner_user_id", "picked"->>'categoryName'
FROM (SELECT "send"->'body'->'categoryWhenPosted' AS "picked", "send"->'body'->>'companyId' AS "company_id" FROM "waiting_sends") AS "waiting"
JOIN "companies" ON "companies"."id"::text = "waiting"."company_id"
WHERE "picked"->>'categoryName' IS NOT NULL AND "companies"."owner_user_id" IS NOT NULL
  AND NOT EXISTS (SELECT FROM "greetings" WHERE "greetings"."id"::text = "picked"->>'greetingId')
ON CONFLICT DO NOTHING;
