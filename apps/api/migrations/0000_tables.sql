CREATE TABLE "password_resets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agent_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"agent_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp(3) with time zone NOT NULL,
	"failed_password_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"ip_address" text NOT NULL,
	"attempted_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "career_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date,
	"appearances" integer,
	CONSTRAINT "career_entries_dates_check" CHECK ("career_entries"."to_date" >= "career_entries"."from_date"),
	CONSTRAINT "career_entries_appearances_check" CHECK ("career_entries"."appearances" >= 0)
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"type" text NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"birth_date" date,
	"nationality" text[] NOT NULL,
	"positions" text[] NOT NULL,
	"current_club_id" uuid,
	"owner_agent_id" uuid NOT NULL,
	"jiff_status" text NOT NULL,
	"archived" boolean NOT NULL,
	"phone" text,
	"email" text,
	"height_cm" integer,
	"weight_kg" integer,
	"mandate_end_date" date,
	CONSTRAINT "clients_type_check" CHECK ("clients"."type" IN ('player', 'coach', 'staff')),
	CONSTRAINT "clients_jiff_status_check" CHECK ("clients"."jiff_status" IN ('yes', 'no', 'unknown')),
	CONSTRAINT "clients_last_name_check" CHECK ("clients"."last_name" <> '')
);
--> statement-breakpoint
CREATE TABLE "eligibilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_id" uuid NOT NULL,
	"country" text NOT NULL,
	"status" text NOT NULL,
	"note" text,
	CONSTRAINT "eligibilities_client_country_unique" UNIQUE("client_id","country"),
	CONSTRAINT "eligibilities_status_check" CHECK ("eligibilities"."status" IN ('eligible', 'capped', 'pending', 'ineligible'))
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"competition_id" uuid,
	"contact_name" text,
	"contact_email" text,
	"contact_phone" text
);
--> statement-breakpoint
CREATE TABLE "competitions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"level" integer NOT NULL,
	CONSTRAINT "competitions_level_check" CHECK ("competitions"."level" BETWEEN 1 AND 5)
);
--> statement-breakpoint
CREATE TABLE "contract_options" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"contract_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"party" text NOT NULL,
	"decision_deadline" date NOT NULL,
	"extends_to" date,
	"decision" text NOT NULL,
	CONSTRAINT "contract_options_kind_check" CHECK ("contract_options"."kind" IN ('extension', 'buyout', 'other')),
	CONSTRAINT "contract_options_party_check" CHECK ("contract_options"."party" IN ('club', 'player', 'mutual')),
	CONSTRAINT "contract_options_decision_check" CHECK ("contract_options"."decision" IN ('pending', 'exercised', 'declined'))
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"guaranteed_end_date" date NOT NULL,
	"salary" numeric(14, 2),
	"currency" text,
	"reminder_lead_days" integer NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "contracts_dates_check" CHECK ("contracts"."guaranteed_end_date" > "contracts"."start_date"),
	CONSTRAINT "contracts_salary_check" CHECK ("contracts"."salary" IS NULL OR ("contracts"."salary" >= 0 AND "contracts"."currency" IS NOT NULL)),
	CONSTRAINT "contracts_lead_days_check" CHECK ("contracts"."reminder_lead_days" BETWEEN 1 AND 365),
	CONSTRAINT "contracts_status_check" CHECK ("contracts"."status" IN ('active', 'ended', 'terminated'))
);
--> statement-breakpoint
CREATE TABLE "early_exits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"contract_id" uuid NOT NULL,
	"deadline" date NOT NULL,
	"condition" text NOT NULL,
	"decision" text NOT NULL,
	CONSTRAINT "early_exits_decision_check" CHECK ("early_exits"."decision" IN ('pending', 'used', 'lapsed'))
);
--> statement-breakpoint
CREATE TABLE "document_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_id" uuid NOT NULL,
	"title" text NOT NULL,
	"mime_type" text NOT NULL,
	"storage_path" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "documents_storage_path_unique" UNIQUE("storage_path")
);
--> statement-breakpoint
CREATE TABLE "feed_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "feed_items_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"client_id" uuid,
	"agent_id" uuid,
	"answer_status" text,
	"answer_comment" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "feed_items_sequence_unique" UNIQUE("sequence_number"),
	CONSTRAINT "feed_items_kind_check" CHECK ("feed_items"."kind" IN ('note', 'list_opened', 'club_answer')),
	CONSTRAINT "feed_items_answer_status_check" CHECK ("feed_items"."answer_status" IN ('interested', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "club_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"club_id" uuid NOT NULL,
	"opportunity_id" uuid,
	"name" text NOT NULL,
	"status" text NOT NULL,
	"sent_at" timestamp(3) with time zone,
	"opened_at" timestamp(3) with time zone,
	"link_expires_at" timestamp(3) with time zone,
	CONSTRAINT "club_lists_status_check" CHECK ("club_lists"."status" IN ('draft', 'sent', 'opened', 'answered'))
);
--> statement-breakpoint
CREATE TABLE "list_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"list_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"sort_order" integer NOT NULL,
	CONSTRAINT "list_entries_list_client_unique" UNIQUE("list_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "list_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"list_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "opportunities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"club_id" uuid NOT NULL,
	"position" text NOT NULL,
	"min_level" integer NOT NULL,
	"max_level" integer NOT NULL,
	"deadline" date,
	"requirements" text NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "opportunities_levels_check" CHECK ("opportunities"."min_level" >= 1 AND "opportunities"."max_level" BETWEEN "opportunities"."min_level" AND 5),
	CONSTRAINT "opportunities_status_check" CHECK ("opportunities"."status" IN ('open', 'closed'))
);
--> statement-breakpoint
CREATE TABLE "submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_id" uuid NOT NULL,
	"opportunity_id" uuid NOT NULL,
	"status" text NOT NULL,
	"club_comment" text,
	"answered_at" timestamp(3) with time zone,
	CONSTRAINT "submissions_opportunity_client_unique" UNIQUE("opportunity_id","client_id"),
	CONSTRAINT "submissions_status_check" CHECK ("submissions"."status" IN ('put_forward', 'interested', 'rejected', 'no_answer'))
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_id" uuid,
	"opportunity_id" uuid,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "permits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"client_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"country" text NOT NULL,
	"number" text NOT NULL,
	"issue_date" date NOT NULL,
	"expiry_date" date NOT NULL,
	"reminder_lead_days" integer NOT NULL,
	CONSTRAINT "permits_kind_check" CHECK ("permits"."kind" IN ('visa', 'work_permit')),
	CONSTRAINT "permits_dates_check" CHECK ("permits"."expiry_date" > "permits"."issue_date"),
	CONSTRAINT "permits_lead_days_check" CHECK ("permits"."reminder_lead_days" BETWEEN 1 AND 365)
);
--> statement-breakpoint
CREATE TABLE "record_changes" (
	"collection" text NOT NULL,
	"record_id" uuid NOT NULL,
	"change_number" bigserial NOT NULL,
	"is_deleted" boolean NOT NULL,
	"private_to_agent_id" uuid,
	CONSTRAINT "record_changes_collection_record_id_pk" PRIMARY KEY("collection","record_id"),
	CONSTRAINT "record_changes_number_unique" UNIQUE("change_number")
);
--> statement-breakpoint
CREATE TABLE "agents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"auth_user_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "agents_auth_user_unique" UNIQUE("auth_user_id"),
	CONSTRAINT "agents_email_unique" UNIQUE("email"),
	CONSTRAINT "agents_status_check" CHECK ("agents"."status" IN ('invited', 'active', 'deactivated'))
);
--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"password_hash" text
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_at" timestamp(3) with time zone,
	"invited_by" uuid,
	CONSTRAINT "invites_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "todos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL,
	"agent_id" uuid NOT NULL,
	"text" text NOT NULL,
	"due_date" date,
	"client_id" uuid,
	"done" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "career_entries" ADD CONSTRAINT "career_entries_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "career_entries" ADD CONSTRAINT "career_entries_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_current_club_id_clubs_id_fk" FOREIGN KEY ("current_club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_owner_agent_id_agents_id_fk" FOREIGN KEY ("owner_agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "eligibilities" ADD CONSTRAINT "eligibilities_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clubs" ADD CONSTRAINT "clubs_competition_id_competitions_id_fk" FOREIGN KEY ("competition_id") REFERENCES "public"."competitions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_options" ADD CONSTRAINT "contract_options_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "early_exits" ADD CONSTRAINT "early_exits_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_links" ADD CONSTRAINT "document_links_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_links" ADD CONSTRAINT "document_links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_uploaded_by_agents_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_items" ADD CONSTRAINT "feed_items_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_lists" ADD CONSTRAINT "club_lists_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_lists" ADD CONSTRAINT "club_lists_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_list_id_club_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."club_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_links" ADD CONSTRAINT "list_links_list_id_club_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."club_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_links" ADD CONSTRAINT "list_links_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opportunities" ADD CONSTRAINT "opportunities_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "submissions" ADD CONSTRAINT "submissions_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_opportunity_id_opportunities_id_fk" FOREIGN KEY ("opportunity_id") REFERENCES "public"."opportunities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_id_agents_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permits" ADD CONSTRAINT "permits_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agents" ADD CONSTRAINT "agents_auth_user_id_auth_users_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."auth_users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_agents_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_agent_id_agents_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."agents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "password_resets_agent_index" ON "password_resets" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "sessions_agent_index" ON "sessions" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_email_index" ON "sign_in_attempts" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_attempts_time_index" ON "sign_in_attempts" USING btree ("attempted_at");--> statement-breakpoint
CREATE INDEX "career_entries_client_index" ON "career_entries" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "career_entries_club_index" ON "career_entries" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "clients_club_index" ON "clients" USING btree ("current_club_id");--> statement-breakpoint
CREATE INDEX "clients_owner_index" ON "clients" USING btree ("owner_agent_id");--> statement-breakpoint
CREATE INDEX "clubs_competition_index" ON "clubs" USING btree ("competition_id");--> statement-breakpoint
CREATE INDEX "contract_options_contract_index" ON "contract_options" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "contracts_client_index" ON "contracts" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "contracts_club_index" ON "contracts" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "early_exits_contract_index" ON "early_exits" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "document_links_document_index" ON "document_links" USING btree ("document_id");--> statement-breakpoint
CREATE INDEX "document_links_session_index" ON "document_links" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "documents_client_index" ON "documents" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "feed_items_kind_index" ON "feed_items" USING btree ("kind","sequence_number");--> statement-breakpoint
CREATE INDEX "feed_items_ref_index" ON "feed_items" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "club_lists_club_index" ON "club_lists" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "club_lists_opportunity_index" ON "club_lists" USING btree ("opportunity_id");--> statement-breakpoint
CREATE INDEX "list_entries_client_index" ON "list_entries" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "list_links_list_index" ON "list_links" USING btree ("list_id");--> statement-breakpoint
CREATE INDEX "opportunities_club_index" ON "opportunities" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "submissions_client_index" ON "submissions" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "notes_client_index" ON "notes" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "notes_opportunity_index" ON "notes" USING btree ("opportunity_id");--> statement-breakpoint
CREATE INDEX "permits_client_index" ON "permits" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE INDEX "todos_agent_index" ON "todos" USING btree ("agent_id");