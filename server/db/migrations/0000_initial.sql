CREATE TABLE "clinic_settings" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"crisis_contact" text NOT NULL,
	CONSTRAINT "clinic_settings_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "clinic_settings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "conflicts" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"table" text NOT NULL,
	"record_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"edited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conflicts_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "conflicts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "patient_erasures" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	CONSTRAINT "patient_erasures_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "patient_erasures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "clinicians" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_user_id" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"pin_hash" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"last_stamp" bigint DEFAULT 0 NOT NULL,
	"table_stamps" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "clinicians_auth_user_id_unique" UNIQUE("auth_user_id")
);
--> statement-breakpoint
ALTER TABLE "clinicians" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "removed_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinician_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_results" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"assignment_id" uuid NOT NULL,
	"score_pct" integer NOT NULL,
	"points" integer NOT NULL,
	"answers" jsonb NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	"passed" boolean NOT NULL,
	"title" text NOT NULL,
	"pass_mark_pct" integer,
	"questions" jsonb NOT NULL,
	"language" text NOT NULL,
	"entered_in_error" boolean NOT NULL,
	CONSTRAINT "activity_results_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "activity_results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "assignment_progress" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"assignment_id" uuid NOT NULL,
	"state" jsonb NOT NULL,
	CONSTRAINT "assignment_progress_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "assignment_progress" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "assignments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"assigned_at" timestamp (3) with time zone NOT NULL,
	"due_date" date,
	"status" text NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"available_from" date,
	"enrollment_id" uuid,
	CONSTRAINT "assignments_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "assignments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "teach_back_points" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"resource_id" uuid NOT NULL,
	"result_id" uuid NOT NULL,
	"question" jsonb NOT NULL,
	"answer_index" integer NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"is_review" boolean NOT NULL,
	"outcome" text,
	"learner" text,
	"recorded_at" timestamp (3) with time zone,
	CONSTRAINT "teach_back_points_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "teach_back_points" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "visits" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"reviewed_at" timestamp (3) with time zone,
	"completed_assignment_ids" jsonb NOT NULL,
	"result_ids" jsonb NOT NULL,
	CONSTRAINT "visits_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "visits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "disorders" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"symptom_tags" jsonb NOT NULL,
	"causes" text NOT NULL,
	"symptoms" text NOT NULL,
	"treatment" text NOT NULL,
	"code" text,
	"language" text NOT NULL,
	"translations" jsonb NOT NULL,
	"starter_slug" text,
	CONSTRAINT "disorders_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "disorders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "exercise_steps" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"resource_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"text" text NOT NULL,
	"translations" jsonb NOT NULL,
	CONSTRAINT "exercise_steps_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "exercise_steps" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "questions" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"resource_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"prompt" text NOT NULL,
	"options" jsonb NOT NULL,
	"reason" text NOT NULL,
	"correct_index" integer NOT NULL,
	"points" integer NOT NULL,
	"translations" jsonb NOT NULL,
	CONSTRAINT "questions_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "questions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "resources" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"disorder_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"media_url" text,
	"media_kind" text NOT NULL,
	"media_file_name" text,
	"article_markdown" text,
	"figures" jsonb NOT NULL,
	"is_guideline" boolean NOT NULL,
	"source_note" text,
	"activity_kind" text,
	"pass_mark_pct" integer,
	"item_ids" jsonb NOT NULL,
	"instrument_id" text,
	"language" text NOT NULL,
	"translations" jsonb NOT NULL,
	"starter_slug" text,
	CONSTRAINT "resources_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "resources" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "media" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"unreferenced_since" timestamp (3) with time zone,
	CONSTRAINT "media_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "media" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "assessments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"date" date NOT NULL,
	"title" text NOT NULL,
	"score" double precision,
	"notes" text NOT NULL,
	"recorded_at" timestamp (3) with time zone,
	"measure_id" uuid,
	"instrument_id" text,
	"answers" jsonb,
	"difficulty_answer" integer,
	"assignment_id" uuid,
	"entered_in_error" boolean NOT NULL,
	CONSTRAINT "assessments_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "assessments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "measures" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"min_value" double precision NOT NULL,
	"max_value" double precision NOT NULL,
	"better_direction" text NOT NULL,
	"target" double precision,
	CONSTRAINT "measures_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "measures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "risk_flag_actions" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"risk_flag_id" uuid NOT NULL,
	"note" text NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "risk_flag_actions_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "risk_flag_actions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "risk_flags" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"instrument_id" text NOT NULL,
	"item_index" integer NOT NULL,
	"answer_index" integer,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"attempt_id" uuid NOT NULL,
	CONSTRAINT "risk_flags_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "risk_flags" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "appointments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"purpose" text NOT NULL,
	"status" text NOT NULL,
	"series_id" uuid,
	CONSTRAINT "appointments_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "appointments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "history_events" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"summary" text NOT NULL,
	"detail" jsonb,
	"source_id" uuid,
	"entered_in_error" boolean NOT NULL,
	CONSTRAINT "history_events_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "history_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "patient_disorders" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"disorder_id" uuid NOT NULL,
	"assigned_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "patient_disorders_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "patient_disorders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "patients" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"dob" date NOT NULL,
	"sex" text NOT NULL,
	"phone" text,
	"notes" text NOT NULL,
	"allergies" text NOT NULL,
	"conditions" text NOT NULL,
	"medications" text NOT NULL,
	"preferred_language" text NOT NULL,
	"text_size" text NOT NULL,
	"is_calm_mode" boolean NOT NULL,
	"import_key" uuid,
	CONSTRAINT "patients_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "patients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "treatment_plans" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"goals" text NOT NULL,
	"interventions" text NOT NULL,
	"review_date" date,
	CONSTRAINT "treatment_plans_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "treatment_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pending_media_removals" (
	"removed_account_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"patient_id" uuid NOT NULL,
	"programme_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"stopped_at" timestamp (3) with time zone,
	CONSTRAINT "enrollments_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "enrollments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "programmes" (
	"owner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"field_versions" jsonb NOT NULL,
	"byte_count" integer NOT NULL,
	"name" text NOT NULL,
	"disorder_id" uuid,
	"items" jsonb NOT NULL,
	CONSTRAINT "programmes_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
ALTER TABLE "programmes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "applied_edits" (
	"owner_id" uuid NOT NULL,
	"edit_id" text NOT NULL,
	CONSTRAINT "applied_edits_pk" PRIMARY KEY("owner_id","edit_id")
);
--> statement-breakpoint
ALTER TABLE "applied_edits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stamp_ranges" (
	"owner_id" uuid NOT NULL,
	"first_stamp" bigint NOT NULL,
	"last_stamp" bigint NOT NULL,
	CONSTRAINT "stamp_ranges_pk" PRIMARY KEY("owner_id","last_stamp")
);
--> statement-breakpoint
ALTER TABLE "stamp_ranges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "clinic_settings" ADD CONSTRAINT "clinic_settings_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conflicts" ADD CONSTRAINT "conflicts_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_erasures" ADD CONSTRAINT "patient_erasures_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_clinician_id_clinicians_id_fk" FOREIGN KEY ("clinician_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_results" ADD CONSTRAINT "activity_results_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_results" ADD CONSTRAINT "activity_results_assignment_id_fk" FOREIGN KEY ("owner_id","assignment_id") REFERENCES "public"."assignments"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_progress" ADD CONSTRAINT "assignment_progress_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignment_progress" ADD CONSTRAINT "assignment_progress_assignment_id_fk" FOREIGN KEY ("owner_id","assignment_id") REFERENCES "public"."assignments"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_resource_id_fk" FOREIGN KEY ("owner_id","resource_id") REFERENCES "public"."resources"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_enrollment_id_fk" FOREIGN KEY ("owner_id","enrollment_id") REFERENCES "public"."enrollments"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teach_back_points" ADD CONSTRAINT "teach_back_points_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teach_back_points" ADD CONSTRAINT "teach_back_points_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teach_back_points" ADD CONSTRAINT "teach_back_points_visit_id_fk" FOREIGN KEY ("owner_id","visit_id") REFERENCES "public"."visits"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teach_back_points" ADD CONSTRAINT "teach_back_points_resource_id_fk" FOREIGN KEY ("owner_id","resource_id") REFERENCES "public"."resources"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disorders" ADD CONSTRAINT "disorders_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_steps" ADD CONSTRAINT "exercise_steps_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exercise_steps" ADD CONSTRAINT "exercise_steps_resource_id_fk" FOREIGN KEY ("owner_id","resource_id") REFERENCES "public"."resources"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_resource_id_fk" FOREIGN KEY ("owner_id","resource_id") REFERENCES "public"."resources"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resources" ADD CONSTRAINT "resources_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resources" ADD CONSTRAINT "resources_disorder_id_fk" FOREIGN KEY ("owner_id","disorder_id") REFERENCES "public"."disorders"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_measure_id_fk" FOREIGN KEY ("owner_id","measure_id") REFERENCES "public"."measures"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_assignment_id_fk" FOREIGN KEY ("owner_id","assignment_id") REFERENCES "public"."assignments"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measures" ADD CONSTRAINT "measures_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_flag_actions" ADD CONSTRAINT "risk_flag_actions_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_flag_actions" ADD CONSTRAINT "risk_flag_actions_risk_flag_id_fk" FOREIGN KEY ("owner_id","risk_flag_id") REFERENCES "public"."risk_flags"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_flags" ADD CONSTRAINT "risk_flags_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "risk_flags" ADD CONSTRAINT "risk_flags_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_events" ADD CONSTRAINT "history_events_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history_events" ADD CONSTRAINT "history_events_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_disorders" ADD CONSTRAINT "patient_disorders_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_disorders" ADD CONSTRAINT "patient_disorders_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_disorders" ADD CONSTRAINT "patient_disorders_disorder_id_fk" FOREIGN KEY ("owner_id","disorder_id") REFERENCES "public"."disorders"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "treatment_plans" ADD CONSTRAINT "treatment_plans_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "treatment_plans" ADD CONSTRAINT "treatment_plans_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_patient_id_fk" FOREIGN KEY ("owner_id","patient_id") REFERENCES "public"."patients"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_programme_id_fk" FOREIGN KEY ("owner_id","programme_id") REFERENCES "public"."programmes"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programmes" ADD CONSTRAINT "programmes_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programmes" ADD CONSTRAINT "programmes_disorder_id_fk" FOREIGN KEY ("owner_id","disorder_id") REFERENCES "public"."disorders"("owner_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_edits" ADD CONSTRAINT "applied_edits_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stamp_ranges" ADD CONSTRAINT "stamp_ranges_owner_id_clinicians_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."clinicians"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "clinic_settings_stamp_index" ON "clinic_settings" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "clinic_settings_root_id_index" ON "clinic_settings" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "conflicts_stamp_index" ON "conflicts" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "conflicts_root_id_index" ON "conflicts" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "patient_erasures_stamp_index" ON "patient_erasures" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "patient_erasures_root_id_index" ON "patient_erasures" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "clinicians_deletion_index" ON "clinicians" USING btree ("deletion_requested_at") WHERE "clinicians"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_clinician_id_index" ON "sessions" USING btree ("clinician_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_index" ON "sign_in_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "activity_results_stamp_index" ON "activity_results" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "activity_results_root_id_index" ON "activity_results" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "activity_results_assignment_id_index" ON "activity_results" USING btree ("owner_id","assignment_id");--> statement-breakpoint
CREATE INDEX "assignment_progress_stamp_index" ON "assignment_progress" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "assignment_progress_root_id_index" ON "assignment_progress" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "assignment_progress_assignment_id_index" ON "assignment_progress" USING btree ("owner_id","assignment_id");--> statement-breakpoint
CREATE INDEX "assignments_stamp_index" ON "assignments" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "assignments_root_id_index" ON "assignments" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "assignments_patient_id_index" ON "assignments" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "assignments_resource_id_index" ON "assignments" USING btree ("owner_id","resource_id");--> statement-breakpoint
CREATE INDEX "assignments_enrollment_id_index" ON "assignments" USING btree ("owner_id","enrollment_id");--> statement-breakpoint
CREATE INDEX "teach_back_points_stamp_index" ON "teach_back_points" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "teach_back_points_root_id_index" ON "teach_back_points" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "teach_back_points_patient_id_index" ON "teach_back_points" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "teach_back_points_visit_id_index" ON "teach_back_points" USING btree ("owner_id","visit_id");--> statement-breakpoint
CREATE INDEX "teach_back_points_resource_id_index" ON "teach_back_points" USING btree ("owner_id","resource_id");--> statement-breakpoint
CREATE INDEX "visits_stamp_index" ON "visits" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "visits_root_id_index" ON "visits" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "visits_patient_id_index" ON "visits" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "disorders_stamp_index" ON "disorders" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "disorders_root_id_index" ON "disorders" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "exercise_steps_stamp_index" ON "exercise_steps" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "exercise_steps_root_id_index" ON "exercise_steps" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "exercise_steps_resource_id_index" ON "exercise_steps" USING btree ("owner_id","resource_id");--> statement-breakpoint
CREATE INDEX "questions_stamp_index" ON "questions" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "questions_root_id_index" ON "questions" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "questions_resource_id_index" ON "questions" USING btree ("owner_id","resource_id");--> statement-breakpoint
CREATE INDEX "resources_stamp_index" ON "resources" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "resources_root_id_index" ON "resources" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "resources_disorder_id_index" ON "resources" USING btree ("owner_id","disorder_id");--> statement-breakpoint
CREATE INDEX "assessments_stamp_index" ON "assessments" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "assessments_root_id_index" ON "assessments" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "assessments_patient_id_index" ON "assessments" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "assessments_measure_id_index" ON "assessments" USING btree ("owner_id","measure_id");--> statement-breakpoint
CREATE INDEX "assessments_assignment_id_index" ON "assessments" USING btree ("owner_id","assignment_id");--> statement-breakpoint
CREATE INDEX "measures_stamp_index" ON "measures" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "measures_root_id_index" ON "measures" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "risk_flag_actions_stamp_index" ON "risk_flag_actions" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "risk_flag_actions_root_id_index" ON "risk_flag_actions" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "risk_flag_actions_risk_flag_id_index" ON "risk_flag_actions" USING btree ("owner_id","risk_flag_id");--> statement-breakpoint
CREATE INDEX "risk_flags_stamp_index" ON "risk_flags" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "risk_flags_root_id_index" ON "risk_flags" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "risk_flags_patient_id_index" ON "risk_flags" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "appointments_stamp_index" ON "appointments" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "appointments_root_id_index" ON "appointments" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "appointments_patient_id_index" ON "appointments" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "history_events_stamp_index" ON "history_events" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "history_events_root_id_index" ON "history_events" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "history_events_patient_id_index" ON "history_events" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "patient_disorders_stamp_index" ON "patient_disorders" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "patient_disorders_root_id_index" ON "patient_disorders" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "patient_disorders_patient_id_index" ON "patient_disorders" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "patient_disorders_disorder_id_index" ON "patient_disorders" USING btree ("owner_id","disorder_id");--> statement-breakpoint
CREATE INDEX "patients_stamp_index" ON "patients" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "patients_root_id_index" ON "patients" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "treatment_plans_stamp_index" ON "treatment_plans" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "treatment_plans_root_id_index" ON "treatment_plans" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "treatment_plans_patient_id_index" ON "treatment_plans" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "enrollments_stamp_index" ON "enrollments" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "enrollments_root_id_index" ON "enrollments" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "enrollments_patient_id_index" ON "enrollments" USING btree ("owner_id","patient_id");--> statement-breakpoint
CREATE INDEX "enrollments_programme_id_index" ON "enrollments" USING btree ("owner_id","programme_id");--> statement-breakpoint
CREATE INDEX "programmes_stamp_index" ON "programmes" USING btree ("owner_id","stamp");--> statement-breakpoint
CREATE INDEX "programmes_root_id_index" ON "programmes" USING btree ("owner_id","root_id");--> statement-breakpoint
CREATE INDEX "programmes_disorder_id_index" ON "programmes" USING btree ("owner_id","disorder_id");--> statement-breakpoint
CREATE POLICY "owner_only" ON "clinic_settings" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "conflicts" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "patient_erasures" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only_when_set" ON "clinicians" AS PERMISSIVE FOR ALL TO public USING ((select nullif(current_setting('kenwell.owner_id', true), '')::uuid) is null or "clinicians"."id" = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only_when_set" ON "sessions" AS PERMISSIVE FOR ALL TO public USING ((select nullif(current_setting('kenwell.owner_id', true), '')::uuid) is null or "sessions"."clinician_id" = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "activity_results" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "assignment_progress" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "assignments" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "teach_back_points" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "visits" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "disorders" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "exercise_steps" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "questions" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "resources" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "media" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "assessments" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "measures" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "risk_flag_actions" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "risk_flags" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "appointments" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "history_events" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "patient_disorders" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "patients" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "treatment_plans" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "enrollments" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "programmes" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "applied_edits" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "owner_only" ON "stamp_ranges" AS PERMISSIVE FOR ALL TO public USING (owner_id = (select nullif(current_setting('kenwell.owner_id', true), '')::uuid));