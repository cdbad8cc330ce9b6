CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid,
	"crew_id" uuid,
	"applicant_id" uuid,
	"licence" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "applications_facility" UNIQUE("facility_id"),
	CONSTRAINT "applications_crew" UNIQUE("crew_id")
);
--> statement-breakpoint
CREATE TABLE "crews" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"unit_name" text NOT NULL,
	"phone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"facility_id" uuid NOT NULL,
	"invitee_id" uuid NOT NULL,
	"inviter_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_one_each" UNIQUE("invitee_id","facility_id")
);
--> statement-breakpoint
CREATE TABLE "ambulance_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"note" text NOT NULL,
	"call_back_number" text,
	"card" json,
	"status" text DEFAULT 'requested' NOT NULL,
	"ending" text,
	"was_handed_back" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"lapses_at" timestamp with time zone NOT NULL,
	"crew_id" uuid,
	"accepted_at" timestamp with time zone,
	"arrived_at" timestamp with time zone,
	"crew_lat" double precision,
	"crew_lng" double precision,
	"crew_at" timestamp with time zone,
	CONSTRAINT "ambulance_requests_one_job" UNIQUE("crew_id")
);
--> statement-breakpoint
CREATE TABLE "crew_declines" (
	"request_id" uuid NOT NULL,
	"crew_id" uuid NOT NULL,
	CONSTRAINT "crew_declines_request_id_crew_id_pk" PRIMARY KEY("request_id","crew_id")
);
--> statement-breakpoint
CREATE TABLE "crew_duties" (
	"crew_id" uuid PRIMARY KEY NOT NULL,
	"crew_lat" double precision,
	"crew_lng" double precision,
	"crew_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "crew_past_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"crew_id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"accepted_at" timestamp with time zone NOT NULL,
	"arrived_at" timestamp with time zone,
	"ended_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revoked_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"revoked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"phone_name" text,
	"created_at" timestamp with time zone NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"slot_id" uuid,
	"start" timestamp with time zone NOT NULL,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"staff_reason" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doctors" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"facility_id" uuid NOT NULL,
	"specialty" text NOT NULL,
	"fee" numeric,
	"currency" text,
	"is_retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"written_at" timestamp with time zone NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"doctor_id" uuid NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"held_by" uuid,
	"held_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "bundled_drugs" (
	"id" text PRIMARY KEY NOT NULL,
	"entry" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drug_corrections" (
	"drug_id" text NOT NULL,
	"section" text NOT NULL,
	"text" text NOT NULL,
	"editor_id" uuid,
	"edited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "drug_corrections_drug_id_section_pk" PRIMARY KEY("drug_id","section")
);
--> statement-breakpoint
CREATE TABLE "drug_directory_state" (
	"bundle_fingerprint" text PRIMARY KEY NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drug_label_brands" (
	"label_id" text NOT NULL,
	"brand" text NOT NULL,
	CONSTRAINT "drug_label_brands_label_id_brand_pk" PRIMARY KEY("label_id","brand")
);
--> statement-breakpoint
CREATE TABLE "drug_labels" (
	"id" text PRIMARY KEY NOT NULL,
	"precedence" text NOT NULL,
	"set_id" text NOT NULL,
	"effective_date" date,
	"product_name" text NOT NULL,
	"ingredients" text[] NOT NULL,
	"route" text NOT NULL,
	"class" text,
	"is_over_the_counter" boolean NOT NULL,
	"sections" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interaction_edits" (
	"drug_a" text NOT NULL,
	"drug_b" text NOT NULL,
	"severity" text NOT NULL,
	"note" text NOT NULL,
	"advice" text NOT NULL,
	"source" text NOT NULL,
	"is_removed" boolean NOT NULL,
	"editor_id" uuid,
	"edited_at" timestamp with time zone NOT NULL,
	CONSTRAINT "interaction_edits_drug_a_drug_b_pk" PRIMARY KEY("drug_a","drug_b")
);
--> statement-breakpoint
CREATE TABLE "interaction_rules" (
	"id" integer PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"severity" text NOT NULL,
	"note" text NOT NULL,
	"advice" text NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "interactions" (
	"drug_a" text NOT NULL,
	"drug_b" text NOT NULL,
	"rule_id" integer NOT NULL,
	CONSTRAINT "interactions_drug_a_drug_b_pk" PRIMARY KEY("drug_a","drug_b")
);
--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_name" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g'))) STORED,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"time_zone" text NOT NULL,
	"verified" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"document_id" uuid,
	"stored_as" uuid NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "inbox_notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"facility_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"about" text NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "log_counters" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"last_change" bigint NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"sort_key" text NOT NULL,
	"parent_id" uuid,
	"data" jsonb,
	CONSTRAINT "log_entries_key" PRIMARY KEY("owner_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "item_reports" (
	"item_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "item_reports_one_a_person" PRIMARY KEY("item_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "reported_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"review_id" uuid,
	"toilet_id" uuid,
	"comment_id" uuid,
	"status" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderator_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"reason" text,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "closed_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"closed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hospital_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid,
	"facility_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"issued_at" date NOT NULL,
	"file_key" uuid,
	"amount" numeric(14, 2),
	"currency" text,
	"paid" boolean,
	"is_new" boolean DEFAULT true NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"published_by" uuid,
	"withdrawn_at" timestamp with time zone,
	"withdrawn_by" uuid,
	"withdrawal_reason" text,
	CONSTRAINT "hospital_records_file" UNIQUE("file_key")
);
--> statement-breakpoint
CREATE TABLE "record_accesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"patient_id" uuid,
	"staff_id" uuid,
	"facility_id" uuid NOT NULL,
	"record_id" uuid,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "symptom_checks" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"age" double precision NOT NULL,
	"sex" text NOT NULL,
	"is_for_someone_else" boolean NOT NULL,
	"symptoms" jsonb NOT NULL,
	"answers" jsonb NOT NULL,
	"used" jsonb NOT NULL,
	"result" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "symptom_checks_key" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "toilet_ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"written_at" timestamp with time zone NOT NULL,
	"toilet_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "toilets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"added_by" uuid,
	"import_key" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"name" text NOT NULL,
	"paid" boolean,
	"accessible" boolean,
	"baby_changing" boolean,
	"access" text,
	"hours" text DEFAULT '' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	CONSTRAINT "toilets_import_key" UNIQUE("import_key")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text DEFAULT 'patient' NOT NULL,
	"standing" text DEFAULT 'active' NOT NULL,
	"email" text NOT NULL,
	"name" text,
	"birth_date" date,
	"sex" text,
	"blood_group" text,
	"patient_code" text NOT NULL,
	"facility_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email"),
	CONSTRAINT "users_patient_code" UNIQUE("patient_code")
);
--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_crew_id_crews_user_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."crews"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_applicant_id_users_id_fk" FOREIGN KEY ("applicant_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crews" ADD CONSTRAINT "crews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ambulance_requests" ADD CONSTRAINT "ambulance_requests_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ambulance_requests" ADD CONSTRAINT "ambulance_requests_crew_id_users_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_declines" ADD CONSTRAINT "crew_declines_request_id_ambulance_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."ambulance_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_declines" ADD CONSTRAINT "crew_declines_crew_id_users_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_duties" ADD CONSTRAINT "crew_duties_crew_id_users_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "crew_past_jobs" ADD CONSTRAINT "crew_past_jobs_crew_id_users_id_fk" FOREIGN KEY ("crew_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_slot_id_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."slots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctors" ADD CONSTRAINT "doctors_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_held_by_users_id_fk" FOREIGN KEY ("held_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_corrections" ADD CONSTRAINT "drug_corrections_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_label_brands" ADD CONSTRAINT "drug_label_brands_label_id_drug_labels_id_fk" FOREIGN KEY ("label_id") REFERENCES "public"."drug_labels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interaction_edits" ADD CONSTRAINT "interaction_edits_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_notices" ADD CONSTRAINT "inbox_notices_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_notices" ADD CONSTRAINT "inbox_notices_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_counters" ADD CONSTRAINT "log_counters_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_reports" ADD CONSTRAINT "item_reports_item_id_reported_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."reported_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_reports" ADD CONSTRAINT "item_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_items" ADD CONSTRAINT "reported_items_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_items" ADD CONSTRAINT "reported_items_toilet_id_toilets_id_fk" FOREIGN KEY ("toilet_id") REFERENCES "public"."toilets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reported_items" ADD CONSTRAINT "reported_items_comment_id_toilet_ratings_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."toilet_ratings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderator_log" ADD CONSTRAINT "moderator_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "closed_accounts" ADD CONSTRAINT "closed_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hospital_records" ADD CONSTRAINT "hospital_records_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hospital_records" ADD CONSTRAINT "hospital_records_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hospital_records" ADD CONSTRAINT "hospital_records_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hospital_records" ADD CONSTRAINT "hospital_records_published_by_users_id_fk" FOREIGN KEY ("published_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hospital_records" ADD CONSTRAINT "hospital_records_withdrawn_by_users_id_fk" FOREIGN KEY ("withdrawn_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_accesses" ADD CONSTRAINT "record_accesses_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_accesses" ADD CONSTRAINT "record_accesses_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_accesses" ADD CONSTRAINT "record_accesses_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_accesses" ADD CONSTRAINT "record_accesses_record_id_hospital_records_id_fk" FOREIGN KEY ("record_id") REFERENCES "public"."hospital_records"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "symptom_checks" ADD CONSTRAINT "symptom_checks_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "toilet_ratings" ADD CONSTRAINT "toilet_ratings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "toilet_ratings" ADD CONSTRAINT "toilet_ratings_toilet_id_toilets_id_fk" FOREIGN KEY ("toilet_id") REFERENCES "public"."toilets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "toilets" ADD CONSTRAINT "toilets_added_by_users_id_fk" FOREIGN KEY ("added_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "applications_in_order" ON "applications" USING btree ("status","at","id");--> statement-breakpoint
CREATE INDEX "applications_applicant" ON "applications" USING btree ("applicant_id");--> statement-breakpoint
CREATE INDEX "crews_name" ON "crews" USING gin (lower(regexp_replace(normalize("unit_name", NFD), '[\u0300-\u036f]', '', 'g')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "invitations_facility" ON "invitations" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "invitations_inviter" ON "invitations" USING btree ("inviter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ambulance_requests_one_open" ON "ambulance_requests" USING btree ("patient_id") WHERE "ambulance_requests"."ending" is null;--> statement-breakpoint
CREATE INDEX "ambulance_requests_patient" ON "ambulance_requests" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "ambulance_requests_waiting" ON "ambulance_requests" USING btree ("lapses_at") WHERE "ambulance_requests"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "crew_declines_crew" ON "crew_declines" USING btree ("crew_id");--> statement-breakpoint
CREATE INDEX "crew_past_jobs_in_order" ON "crew_past_jobs" USING btree ("crew_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_one_live_a_slot" ON "appointments" USING btree ("slot_id") WHERE status not in ('declined', 'cancelled', 'lapsed');--> statement-breakpoint
CREATE INDEX "appointments_slot" ON "appointments" USING btree ("slot_id");--> statement-breakpoint
CREATE INDEX "appointments_patient" ON "appointments" USING btree ("patient_id","start");--> statement-breakpoint
CREATE INDEX "appointments_doctor" ON "appointments" USING btree ("doctor_id","start");--> statement-breakpoint
CREATE INDEX "appointments_waiting" ON "appointments" USING btree ("start") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "doctors_facility" ON "doctors" USING btree ("facility_id","specialty");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_one_a_target" ON "reviews" USING btree ("author_id","target_type","target_id");--> statement-breakpoint
CREATE INDEX "reviews_in_order" ON "reviews" USING btree ("target_id","written_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "slots_in_order" ON "slots" USING btree ("doctor_id","start");--> statement-breakpoint
CREATE UNIQUE INDEX "slots_one_hold_a_patient" ON "slots" USING btree ("held_by") WHERE held_by is not null;--> statement-breakpoint
CREATE INDEX "facilities_place" ON "facilities" USING gist (cube(array[6371000::float8 * cosd("lat") * cosd("lng"), 6371000::float8 * cosd("lat") * sind("lng"), 6371000::float8 * sind("lat")]));--> statement-breakpoint
CREATE INDEX "facilities_name" ON "facilities" USING gin ("search_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "files_owner" ON "files" USING btree ("owner_id","document_id");--> statement-breakpoint
CREATE INDEX "files_unattached" ON "files" USING btree ("expires_at") WHERE expires_at is not null;--> statement-breakpoint
CREATE INDEX "inbox_notices_in_order" ON "inbox_notices" USING btree ("patient_id","at","id");--> statement-breakpoint
CREATE INDEX "log_entries_changes" ON "log_entries" USING btree ("owner_id","change");--> statement-breakpoint
CREATE INDEX "log_entries_in_order" ON "log_entries" USING btree ("owner_id","kind","sort_key","id") WHERE data is not null;--> statement-breakpoint
CREATE INDEX "log_entries_children" ON "log_entries" USING btree ("owner_id","parent_id") WHERE parent_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "log_entries_one_active_pregnancy" ON "log_entries" USING btree ("owner_id") WHERE kind = 'pregnancy' and data ->> 'status' = 'active';--> statement-breakpoint
CREATE INDEX "item_reports_reporter" ON "item_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reported_items_in_order" ON "reported_items" USING btree ("status","at","id");--> statement-breakpoint
CREATE INDEX "reported_items_review" ON "reported_items" USING btree ("review_id");--> statement-breakpoint
CREATE INDEX "reported_items_toilet" ON "reported_items" USING btree ("toilet_id");--> statement-breakpoint
CREATE INDEX "reported_items_comment" ON "reported_items" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "moderator_log_in_order" ON "moderator_log" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "hospital_records_of_patient" ON "hospital_records" USING btree ("patient_id","issued_at","published_at","id");--> statement-breakpoint
CREATE INDEX "hospital_records_of_facility" ON "hospital_records" USING btree ("facility_id","issued_at","published_at","id");--> statement-breakpoint
CREATE INDEX "hospital_records_publisher" ON "hospital_records" USING btree ("published_by");--> statement-breakpoint
CREATE INDEX "hospital_records_withdrawer" ON "hospital_records" USING btree ("withdrawn_by");--> statement-breakpoint
CREATE INDEX "hospital_records_title" ON "hospital_records" USING gin (lower(regexp_replace(normalize("title", NFD), '[\u0300-\u036f]', '', 'g')) gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "record_accesses_in_order" ON "record_accesses" USING btree ("patient_id","at","id");--> statement-breakpoint
CREATE INDEX "record_accesses_staff" ON "record_accesses" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "symptom_checks_in_order" ON "symptom_checks" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "toilet_ratings_one_a_toilet" ON "toilet_ratings" USING btree ("author_id","toilet_id");--> statement-breakpoint
CREATE INDEX "toilet_ratings_in_order" ON "toilet_ratings" USING btree ("toilet_id","written_at","id");--> statement-breakpoint
CREATE INDEX "toilets_author" ON "toilets" USING btree ("added_by");--> statement-breakpoint
CREATE INDEX "toilets_place" ON "toilets" USING gist (cube(array[6371000::float8 * cosd("lat") * cosd("lng"), 6371000::float8 * cosd("lat") * sind("lng"), 6371000::float8 * sind("lat")]));--> statement-breakpoint
CREATE INDEX "toilets_place_free" ON "toilets" USING gist (cube(array[6371000::float8 * cosd("lat") * cosd("lng"), 6371000::float8 * cosd("lat") * sind("lng"), 6371000::float8 * sind("lat")])) WHERE not paid;--> statement-breakpoint
CREATE INDEX "toilets_place_accessible" ON "toilets" USING gist (cube(array[6371000::float8 * cosd("lat") * cosd("lng"), 6371000::float8 * cosd("lat") * sind("lng"), 6371000::float8 * sind("lat")])) WHERE accessible;--> statement-breakpoint
CREATE INDEX "toilets_place_babychanging" ON "toilets" USING gist (cube(array[6371000::float8 * cosd("lat") * cosd("lng"), 6371000::float8 * cosd("lat") * sind("lng"), 6371000::float8 * sind("lat")])) WHERE baby_changing;--> statement-breakpoint
CREATE INDEX "toilets_place_opentoall" ON "toilets" USING gist (cube(array[6371000::float8 * cosd("lat") * cosd("lng"), 6371000::float8 * cosd("lat") * sind("lng"), 6371000::float8 * sind("lat")])) WHERE access = 'public';--> statement-breakpoint
CREATE INDEX "users_facility" ON "users" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "users_name" ON "users" USING gin (lower(regexp_replace(normalize("name", NFD), '[\u0300-\u036f]', '', 'g')) gin_trgm_ops);--> statement-breakpoint
CREATE VIEW "public"."current_interactions" AS (
  select drug_a, drug_b, severity, note, advice, source, is_removed, 'interaction' as kind, editor_id, edited_at
  from interaction_edits
  union all
  select drug_a, drug_b, severity, note, advice, source, false, kind, null::uuid, null::timestamptz
  from interactions pair join interaction_rules on id = rule_id
  where not exists (select from interaction_edits where drug_a = pair.drug_a and drug_b = pair.drug_b));