CREATE TABLE "suspensions" (
	"identity_key" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "suspensions_user" UNIQUE("user_id")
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
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_id" UNIQUE("id");
