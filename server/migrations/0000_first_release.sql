CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sign_in_hash" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"is_local" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_subject" text NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"phone" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_auth_subject" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_user_id" uuid,
	"slug" text,
	"name" text NOT NULL,
	"service_type" text NOT NULL,
	"city" text NOT NULL,
	"state" text NOT NULL,
	"logo_id" uuid,
	"contact_phone" text,
	"contact_email" text,
	"sms_number" text,
	"call_channel" boolean DEFAULT false NOT NULL,
	"email_channel" boolean DEFAULT false NOT NULL,
	"sms_channel" boolean DEFAULT false NOT NULL,
	"listed" boolean DEFAULT true NOT NULL,
	"name_key" text COLLATE "C" NOT NULL,
	"name_grams" smallint[] NOT NULL,
	"sort_key" text COLLATE "C" NOT NULL,
	"has_greeting" boolean DEFAULT false NOT NULL,
	"open_until" timestamp with time zone,
	CONSTRAINT "companies_owner" UNIQUE("owner_user_id")
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"image" "bytea" NOT NULL,
	CONSTRAINT "logos_company" UNIQUE("company_id")
);
--> statement-breakpoint
CREATE TABLE "slugs" (
	"slug" text PRIMARY KEY NOT NULL,
	"company_id" uuid
);
--> statement-breakpoint
CREATE TABLE "waiting_sends" (
	"video_id" uuid PRIMARY KEY NOT NULL,
	"sender_user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"send" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "greetings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"category_name" text,
	"category_key" text NOT NULL,
	"prompt" text,
	"video_id" uuid NOT NULL,
	"past_video_ids" uuid[] NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "greetings_video" UNIQUE("video_id"),
	CONSTRAINT "greetings_category" UNIQUE("company_id","category_key")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY NOT NULL,
	"format_version" integer NOT NULL,
	"signing_secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"pending_plan" text,
	"anchor_at" timestamp with time zone NOT NULL,
	"current_period_end" timestamp with time zone NOT NULL,
	"renews" boolean NOT NULL,
	"renewal_fails" boolean NOT NULL,
	"fixed_term" boolean NOT NULL,
	"hidden_greetings_expire_at" timestamp with time zone,
	"store_ref" text NOT NULL,
	CONSTRAINT "subscriptions_company" UNIQUE("company_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_user_id" uuid NOT NULL,
	"video_id" uuid,
	"text" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "messages_video" UNIQUE("video_id"),
	CONSTRAINT "messages_in_order" UNIQUE("thread_id","seq")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"caller_user_id" uuid,
	"greeting_id" uuid,
	"category_name" text,
	"category_key" text,
	"status" text NOT NULL,
	"holder_reply_count" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp with time zone NOT NULL,
	"unread_for_caller" boolean DEFAULT false NOT NULL,
	"unread_for_holder" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_parts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"video_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"start_byte" bigint NOT NULL,
	"end_byte" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_user_id" uuid NOT NULL,
	"declared_seq" bigserial NOT NULL,
	"storage_key" uuid NOT NULL,
	"status" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"duration_ms" integer,
	"received" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"part_count" integer DEFAULT 0 NOT NULL,
	"part_bytes" bigint DEFAULT 0 NOT NULL,
	"breakdowns" integer DEFAULT 0 NOT NULL,
	"playable" jsonb,
	"failure" jsonb,
	"claim_kind" text,
	"claim_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"last_active_at" timestamp with time zone NOT NULL,
	CONSTRAINT "videos_storageKey_unique" UNIQUE("storage_key")
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_sign_in_hash_sign_ins_token_hash_fk" FOREIGN KEY ("sign_in_hash") REFERENCES "public"."sign_ins"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slugs" ADD CONSTRAINT "slugs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_sends" ADD CONSTRAINT "waiting_sends_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waiting_sends" ADD CONSTRAINT "waiting_sends_sender_user_id_users_id_fk" FOREIGN KEY ("sender_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "greetings" ADD CONSTRAINT "greetings_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "greetings" ADD CONSTRAINT "greetings_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_user_id_users_id_fk" FOREIGN KEY ("sender_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_caller_user_id_users_id_fk" FOREIGN KEY ("caller_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_parts" ADD CONSTRAINT "upload_parts_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_owner_user_id_users_id_fk" FOREIGN KEY ("owner_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_tokens_by_user" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_by_sign_in" ON "device_tokens" USING btree ("sign_in_hash");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "companies_in_order" ON "companies" USING btree ("sort_key","id","name_key","open_until") WHERE "companies"."listed" and "companies"."has_greeting";--> statement-breakpoint
CREATE INDEX "companies_by_grams" ON "companies" USING gin ("name_grams") WITH (fastupdate=false) WHERE "companies"."listed" and "companies"."has_greeting";--> statement-breakpoint
CREATE INDEX "slugs_by_company" ON "slugs" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "waiting_sends_by_key" ON "waiting_sends" USING btree ("sender_user_id","key");--> statement-breakpoint
CREATE INDEX "messages_with_video" ON "messages" USING btree ("thread_id","seq") WHERE "messages"."video_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_by_sender" ON "messages" USING btree ("sender_user_id");--> statement-breakpoint
CREATE INDEX "threads_by_company" ON "threads" USING btree ("company_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_by_status" ON "threads" USING btree ("company_id","status","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_by_category" ON "threads" USING btree ("company_id","category_key","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_by_caller" ON "threads" USING btree ("caller_user_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_by_parties" ON "threads" USING btree ("caller_user_id","company_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_unread_for_holder" ON "threads" USING btree ("company_id") WHERE "threads"."unread_for_holder";--> statement-breakpoint
CREATE INDEX "threads_unread_for_caller" ON "threads" USING btree ("caller_user_id") WHERE "threads"."unread_for_caller";--> statement-breakpoint
CREATE INDEX "upload_parts_video_id_number_index" ON "upload_parts" USING btree ("video_id","number");--> statement-breakpoint
CREATE INDEX "videos_owner_user_id_claim_id_index" ON "videos" USING btree ("owner_user_id","claim_id");--> statement-breakpoint
CREATE INDEX "videos_last_active_at_index" ON "videos" USING btree ("last_active_at") WHERE "videos"."claim_id" is null;