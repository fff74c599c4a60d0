CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"media_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"codes" jsonb NOT NULL,
	"sent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"attachments" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"urgent" boolean DEFAULT false NOT NULL,
	"suggestions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"idempotency_key" text,
	"fingerprint" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"title" text NOT NULL,
	"subject" jsonb NOT NULL,
	"seq" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"nonce" text,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" text PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "plans_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"period" text NOT NULL,
	"benefits" text[] NOT NULL,
	"store_product_id" text NOT NULL,
	CONSTRAINT "plans_one_per_product" UNIQUE("store_product_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"transaction_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan_id" text NOT NULL,
	"renews_at" timestamp (3) with time zone NOT NULL,
	"first_paid_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "call_requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"topic" text NOT NULL,
	"note" text,
	"status" text NOT NULL,
	"priority" boolean NOT NULL,
	"request_id" uuid,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"operator_id" uuid,
	"operator_note" text,
	"idempotency_key" text,
	"body_fingerprint" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	"handled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"mode" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "regions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "regions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"active" boolean NOT NULL,
	"drawing_id" uuid NOT NULL,
	"polygon" text NOT NULL,
	"outline" jsonb NOT NULL,
	"simplified" boolean NOT NULL,
	"approximate" boolean NOT NULL,
	"centre" jsonb NOT NULL,
	"area_km2" double precision NOT NULL,
	"wards" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mechanics" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "mechanics_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"verified" boolean DEFAULT false NOT NULL,
	"region_id" uuid NOT NULL,
	"vehicle_types" text[] NOT NULL,
	"duty_ends_at" timestamp (3) with time zone,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_accuracy_m" double precision,
	"last_seen" timestamp (3) with time zone,
	"last_heading" jsonb
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"params" jsonb NOT NULL,
	"subject_id" uuid,
	"request_id" uuid,
	"call_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"shown" boolean DEFAULT false NOT NULL,
	"text_due_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"subject_id" text,
	"detail" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"referral_code" text NOT NULL,
	"referred_by" uuid,
	"language" text DEFAULT 'en' NOT NULL,
	"text_alerts" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_profile_per_phone" UNIQUE("phone"),
	CONSTRAINT "one_profile_per_code" UNIQUE("referral_code")
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"referrer_id" uuid NOT NULL,
	"referee_id" uuid,
	"rewarded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "referrals_refereeId_unique" UNIQUE("referee_id")
);
--> statement-breakpoint
CREATE TABLE "coverage_waits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coverage_waits_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"town" text,
	"square" text,
	"beside_drawing_id" uuid
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "service_requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ref" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"status" text NOT NULL,
	"customer_id" uuid,
	"vehicle_id" uuid,
	"mechanic_id" uuid,
	"region_id" uuid NOT NULL,
	"vehicle" jsonb NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text NOT NULL,
	"landmark" text,
	"priority" boolean NOT NULL,
	"eta_min" integer,
	"outcome" text,
	"rating" integer,
	"idempotency_key" text,
	"body_fingerprint" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"assigned_at" timestamp (3) with time zone,
	"acknowledged_at" timestamp (3) with time zone,
	CONSTRAINT "open_request_keeps_customer" CHECK (not status in ('requested', 'assigned', 'en_route', 'arrived', 'in_progress') or (customer_id is not null and vehicle_id is not null)),
	CONSTRAINT "open_job_keeps_mechanic" CHECK (not status in ('requested', 'assigned', 'en_route', 'arrived', 'in_progress') or (mechanic_id is null) = (status = 'requested'))
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"eta_min" integer,
	"actor_id" uuid,
	"released_mechanic_id" uuid,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "status_events_request_id_version_pk" PRIMARY KEY("request_id","version")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"region_id" uuid NOT NULL,
	"day_part" smallint NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"predicted_seconds" integer NOT NULL,
	"actual_seconds" integer
);
--> statement-breakpoint
CREATE TABLE "family_links" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"seed" uuid NOT NULL,
	"token_hash" text NOT NULL,
	CONSTRAINT "one_link_per_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "vehicles_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer NOT NULL,
	"reg_no" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_plate_per_owner" UNIQUE("owner_id","reg_no")
);
--> statement-breakpoint
CREATE TABLE "rewarded_phones" (
	"phone_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "wallet_transactions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"amount_paise" integer NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "wallet_transactions_refId_unique" UNIQUE("ref_id")
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_requests" ADD CONSTRAINT "call_requests_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_requests" ADD CONSTRAINT "call_requests_request_id_service_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."service_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mechanics" ADD CONSTRAINT "mechanics_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mechanics" ADD CONSTRAINT "mechanics_region_id_regions_id_fk" FOREIGN KEY ("region_id") REFERENCES "public"."regions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_referred_by_profiles_id_fk" FOREIGN KEY ("referred_by") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referrer_id_profiles_id_fk" FOREIGN KEY ("referrer_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_referee_id_profiles_id_fk" FOREIGN KEY ("referee_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coverage_waits" ADD CONSTRAINT "coverage_waits_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_customer_id_profiles_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_mechanic_id_profiles_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."profiles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "family_links" ADD CONSTRAINT "family_links_request_id_service_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."service_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_id_profiles_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_transactions" ADD CONSTRAINT "wallet_transactions_user_id_profiles_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_by_user" ON "attachments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "attachments_unsent" ON "attachments" USING btree ("created_at") WHERE not "attachments"."sent";--> statement-breakpoint
CREATE INDEX "chat_messages_by_thread" ON "chat_messages" USING btree ("thread_id","seq");--> statement-breakpoint
CREATE INDEX "chat_messages_by_user" ON "chat_messages" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_idempotency" ON "chat_messages" USING btree ("user_id","idempotency_key","role") WHERE "chat_messages"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "chat_threads_by_user" ON "chat_threads" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "sessions_phone_index" ON "sessions" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "sessions_refreshed_at_index" ON "sessions" USING btree ("refreshed_at");--> statement-breakpoint
CREATE INDEX "receipts_by_user" ON "receipts" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_pending_call" ON "call_requests" USING btree ("user_id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "one_call_per_key" ON "call_requests" USING btree ("user_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "calls_by_user" ON "call_requests" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "handled_calls" ON "call_requests" USING btree ("handled_at","seq") WHERE handled_at is not null;--> statement-breakpoint
CREATE INDEX "mechanics_region_id_index" ON "mechanics" USING btree ("region_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_seq_index" ON "notifications" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "notifications_text_due_at_index" ON "notifications" USING btree ("text_due_at") WHERE text_due_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "audit_in_order" ON "audit_entries" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "profiles_referred_by_index" ON "profiles" USING btree ("referred_by");--> statement-breakpoint
CREATE INDEX "profiles_role_index" ON "profiles" USING btree ("role");--> statement-breakpoint
CREATE INDEX "referrals_referrer_id_index" ON "referrals" USING btree ("referrer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_wait_per_place" ON "coverage_waits" USING btree ("user_id","lat","lng");--> statement-breakpoint
CREATE INDEX "coverage_waits_lat_lng_index" ON "coverage_waits" USING btree ("lat","lng");--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_request" ON "service_requests" USING btree ("customer_id") WHERE status in ('requested', 'assigned', 'en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "one_job_under_way" ON "service_requests" USING btree ("mechanic_id") WHERE status in ('en_route', 'arrived', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "one_request_per_key" ON "service_requests" USING btree ("customer_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "requests_in_order" ON "service_requests" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "requests_unserved" ON "service_requests" USING btree ("status","seq") WHERE status in ('cancelled', 'expired');--> statement-breakpoint
CREATE INDEX "requests_by_time" ON "service_requests" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "requests_by_ref" ON "service_requests" USING btree ("ref");--> statement-breakpoint
CREATE INDEX "requests_by_plate" ON "service_requests" USING btree ((vehicle ->> 'regNo'));--> statement-breakpoint
CREATE INDEX "requests_by_vehicle" ON "service_requests" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "requests_by_customer" ON "service_requests" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE INDEX "requests_by_mechanic" ON "service_requests" USING btree ("mechanic_id","seq") WHERE mechanic_id is not null;--> statement-breakpoint
CREATE INDEX "open_jobs" ON "service_requests" USING btree ("mechanic_id") WHERE status in ('requested', 'assigned', 'en_route', 'arrived', 'in_progress') and mechanic_id is not null;--> statement-breakpoint
CREATE INDEX "queue" ON "service_requests" USING btree ("region_id",(not priority),"created_at","seq") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "reasons_by_actor" ON "status_events" USING btree ("actor_id") WHERE reason is not null;--> statement-breakpoint
CREATE INDEX "reasons_by_released" ON "status_events" USING btree ("released_mechanic_id") WHERE reason is not null;--> statement-breakpoint
CREATE INDEX "wallet_by_user" ON "wallet_transactions" USING btree ("user_id","seq");