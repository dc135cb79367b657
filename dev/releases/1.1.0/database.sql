CREATE FUNCTION public.note_doctor_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  new.changed_in = pg_current_xact_id();
  return new;
end $$;
CREATE FUNCTION public.note_hospital_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  update doctors set changed_in = pg_current_xact_id() where hospital_id = new.id;
  return new;
end $$;
CREATE TABLE public.access_log (
    id bigint NOT NULL,
    credential_id uuid NOT NULL,
    doctor_id uuid,
    patient_id uuid,
    action text NOT NULL,
    subject_id uuid,
    at timestamp with time zone NOT NULL
);
ALTER TABLE public.access_log ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.access_log_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.appointments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    patient_id uuid NOT NULL,
    dependant_id uuid,
    doctor_id uuid NOT NULL,
    slot_id uuid NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    duration_min integer NOT NULL,
    mode text NOT NULL,
    reason text,
    status text NOT NULL,
    status_event text,
    status_by text,
    promo_code_id uuid,
    price_xof integer NOT NULL,
    discount_xof integer DEFAULT 0 NOT NULL,
    total_xof integer NOT NULL,
    created_at timestamp with time zone NOT NULL,
    held_until timestamp with time zone NOT NULL,
    confirmed_at timestamp with time zone,
    join_attempted_at timestamp with time zone,
    started_at timestamp with time zone,
    completed_at timestamp with time zone,
    receipt_no bigint,
    chose_chat_at timestamp with time zone,
    expected_at timestamp with time zone,
    is_person_known boolean DEFAULT false NOT NULL,
    replaced_by_id uuid,
    is_doctor_waiting boolean DEFAULT false NOT NULL,
    rings_until timestamp with time zone,
    CONSTRAINT appointments_check CHECK (((total_xof = (price_xof - discount_xof)) AND (total_xof >= 0))),
    CONSTRAINT appointments_mode_check CHECK ((mode = ANY (ARRAY['video'::text, 'chat'::text]))),
    CONSTRAINT appointments_status_check CHECK ((status = ANY (ARRAY['pending_payment'::text, 'confirmed'::text, 'in_progress'::text, 'completed'::text, 'cancelled'::text, 'no_show'::text, 'expired'::text])))
);
CREATE TABLE public.call_seats (
    appointment_id uuid NOT NULL,
    role text NOT NULL,
    stay_id uuid NOT NULL,
    socket_id uuid NOT NULL,
    peer_id text NOT NULL,
    adapts boolean NOT NULL,
    alive_at timestamp with time zone NOT NULL,
    standby boolean DEFAULT false NOT NULL
);
CREATE TABLE public.call_sounds (
    stay_id uuid NOT NULL,
    started_at timestamp with time zone NOT NULL,
    lapses_at timestamp with time zone,
    ended_at timestamp with time zone
);
CREATE TABLE public.call_stays (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    appointment_id uuid NOT NULL,
    role text NOT NULL,
    started_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone,
    CONSTRAINT call_stays_role_check CHECK ((role = ANY (ARRAY['patient'::text, 'doctor'::text])))
);
CREATE TABLE public.conclusions (
    appointment_id uuid NOT NULL,
    version integer NOT NULL,
    patient_id uuid NOT NULL,
    person jsonb NOT NULL,
    doctor jsonb NOT NULL,
    advice text NOT NULL,
    warning_signs text,
    tests jsonb NOT NULL,
    referral text,
    follow_up_on date,
    written_at timestamp with time zone NOT NULL
);
CREATE TABLE public.credentials (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    role text NOT NULL,
    doctor_id uuid,
    holder text NOT NULL,
    token_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone,
    expires_at timestamp with time zone DEFAULT (now() + '90 days'::interval) NOT NULL,
    CONSTRAINT credentials_check CHECK (((role = 'doctor'::text) = (doctor_id IS NOT NULL))),
    CONSTRAINT credentials_role_check CHECK ((role = ANY (ARRAY['doctor'::text, 'staff'::text])))
);
CREATE TABLE public.days_off (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    doctor_id uuid,
    first_day date NOT NULL,
    last_day date NOT NULL,
    name text,
    cancels_bookings boolean NOT NULL,
    CONSTRAINT days_off_check CHECK ((first_day <= last_day))
);
CREATE TABLE public.dependants (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    patient_id uuid NOT NULL,
    full_name text,
    birth_date date,
    sex text,
    weight_kg double precision,
    weighed_on date,
    notes text,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT dependants_sex_check CHECK ((sex = ANY (ARRAY['F'::text, 'M'::text, 'other'::text]))),
    CONSTRAINT dependants_weight_kg_check CHECK (((weight_kg >= (0.5)::double precision) AND (weight_kg <= (300)::double precision)))
);
CREATE TABLE public.doctors (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    hospital_id uuid NOT NULL,
    full_name text NOT NULL,
    specialty text NOT NULL,
    licence_no text NOT NULL,
    bio text DEFAULT ''::text NOT NULL,
    languages text[] NOT NULL,
    modes text[] NOT NULL,
    fee_xof integer NOT NULL,
    active boolean DEFAULT true NOT NULL,
    next_slot_at timestamp with time zone,
    slots_filled_until timestamp with time zone,
    changed_in xid8 DEFAULT pg_current_xact_id() NOT NULL,
    sex text,
    portrait_id uuid,
    CONSTRAINT doctors_fee_xof_check CHECK ((fee_xof >= 0)),
    CONSTRAINT doctors_modes_check CHECK ((modes <@ ARRAY['video'::text, 'chat'::text])),
    CONSTRAINT doctors_sex_check CHECK ((sex = ANY (ARRAY['F'::text, 'M'::text])))
);
CREATE TABLE public.documents (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    patient_id uuid NOT NULL,
    dependant_id uuid,
    appointment_id uuid,
    title text NOT NULL,
    type text NOT NULL,
    mime_type text NOT NULL,
    size_bytes integer NOT NULL,
    width integer,
    height integer,
    storage_path text NOT NULL,
    thumbnail_path text,
    uploaded_by text NOT NULL,
    upload_key text,
    created_at timestamp with time zone NOT NULL,
    page_count integer,
    preview_at timestamp with time zone,
    task_id uuid,
    CONSTRAINT documents_type_check CHECK ((type = ANY (ARRAY['lab'::text, 'imaging'::text, 'report'::text, 'photo'::text, 'other'::text]))),
    CONSTRAINT documents_uploaded_by_check CHECK ((uploaded_by = ANY (ARRAY['patient'::text, 'doctor'::text])))
);
CREATE TABLE public.heartbeat (
    at timestamp with time zone NOT NULL
);
CREATE TABLE public.hospitals (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    city text NOT NULL,
    region text NOT NULL,
    accredited boolean NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    appointment_id uuid NOT NULL,
    seq integer NOT NULL,
    sender_role text NOT NULL,
    client_temp_id text NOT NULL,
    body text,
    attachment_id uuid,
    sent_at timestamp with time zone NOT NULL,
    read_at timestamp with time zone,
    reply_to_id uuid,
    withdrawn_at timestamp with time zone,
    withdrawn_kind text,
    deleted_document_id uuid,
    CONSTRAINT messages_check CHECK (((withdrawn_at IS NULL) OR ((body IS NULL) AND (attachment_id IS NULL)))),
    CONSTRAINT messages_sender_role_check CHECK ((sender_role = ANY (ARRAY['patient'::text, 'doctor'::text]))),
    CONSTRAINT messages_withdrawn_kind_check CHECK ((withdrawn_kind = ANY (ARRAY['text'::text, 'photo'::text, 'document'::text])))
);
CREATE TABLE public.notices (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    patient_id uuid NOT NULL,
    appointment_id uuid,
    kind text NOT NULL,
    details jsonb NOT NULL,
    send_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    taken_at timestamp with time zone,
    shown_at timestamp with time zone,
    fallback_at timestamp with time zone,
    fallback_tries integer DEFAULT 0 NOT NULL,
    fallback_to text,
    fallback_sent_by text,
    is_withdrawn boolean DEFAULT false NOT NULL,
    push_batch_id bigint,
    urgency smallint DEFAULT 2 NOT NULL,
    fallback_sends smallint DEFAULT 0 NOT NULL,
    CONSTRAINT notices_fallback_sent_by_check CHECK ((fallback_sent_by = ANY (ARRAY['sms'::text, 'email'::text])))
);
CREATE TABLE public.outages (
    started_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone NOT NULL
);
CREATE TABLE public.patients (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    auth_user_id text DEFAULT gen_random_uuid() NOT NULL,
    sign_in_phone text,
    sign_in_email text,
    full_name text,
    birth_date date,
    sex text,
    phone text,
    notes text,
    language text NOT NULL,
    consent_version text,
    consented_at timestamp with time zone,
    sms_reminders boolean DEFAULT true NOT NULL,
    message_notices boolean DEFAULT true NOT NULL,
    parting_contact text,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    weight_kg double precision,
    weighed_on date,
    pin_hash text,
    pin_key text,
    pin_version integer DEFAULT 0 NOT NULL,
    pin_reset_at timestamp with time zone,
    pin_blocked_until timestamp with time zone,
    pin_reset_ended_at timestamp with time zone,
    parting_phone text,
    CONSTRAINT patients_language_check CHECK ((language = ANY (ARRAY['fr'::text, 'en'::text]))),
    CONSTRAINT patients_sex_check CHECK ((sex = ANY (ARRAY['F'::text, 'M'::text, 'other'::text]))),
    CONSTRAINT patients_weight_kg_check CHECK (((weight_kg >= (0.5)::double precision) AND (weight_kg <= (300)::double precision)))
);
CREATE TABLE public.payments (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    attempt bigint NOT NULL,
    appointment_id uuid NOT NULL,
    provider text NOT NULL,
    amount_xof integer NOT NULL,
    promo_code_id uuid,
    provider_ref text,
    status text NOT NULL,
    order_ref text,
    checkout_id text,
    checkout_url text,
    callback_key text,
    unwanted boolean DEFAULT false NOT NULL,
    next_poll_at timestamp with time zone,
    confirming boolean DEFAULT false NOT NULL,
    received_at timestamp with time zone,
    doubt text,
    doubt_detail text,
    doubt_resolution text,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    hospital_id uuid NOT NULL,
    hospital_name text NOT NULL,
    CONSTRAINT payments_amount_xof_check CHECK ((amount_xof > 0)),
    CONSTRAINT payments_doubt_check CHECK ((doubt = ANY (ARRAY['mismatch'::text, 'unanswered'::text]))),
    CONSTRAINT payments_provider_check CHECK ((provider = ANY (ARRAY['wave'::text, 'orange_money'::text]))),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['initiated'::text, 'pending'::text, 'succeeded'::text, 'failed'::text, 'refunded'::text])))
);
ALTER TABLE public.payments ALTER COLUMN attempt ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.payments_attempt_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.portraits (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    small bytea NOT NULL,
    large bytea NOT NULL
);
CREATE TABLE public.prescriptions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    appointment_id uuid NOT NULL,
    patient_id uuid NOT NULL,
    dependant_id uuid,
    doctor_id uuid NOT NULL,
    verify_code text NOT NULL,
    person jsonb NOT NULL,
    doctor jsonb NOT NULL,
    items jsonb NOT NULL,
    issued_at timestamp with time zone NOT NULL,
    valid_until date NOT NULL,
    revoked_at timestamp with time zone
);
CREATE TABLE public.problem_reports (
    appointment_id uuid NOT NULL,
    kind text NOT NULL,
    status text NOT NULL,
    reported_at timestamp with time zone NOT NULL,
    decided_at timestamp with time zone,
    answer text,
    CONSTRAINT problem_reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'upheld'::text, 'rejected'::text])))
);
CREATE TABLE public.promo_codes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    code text NOT NULL,
    kind text NOT NULL,
    value integer NOT NULL,
    valid_from timestamp with time zone NOT NULL,
    valid_to timestamp with time zone NOT NULL,
    max_uses integer NOT NULL,
    used_count integer DEFAULT 0 NOT NULL,
    per_patient_limit integer NOT NULL,
    CONSTRAINT promo_codes_kind_check CHECK ((kind = ANY (ARRAY['percent'::text, 'fixed'::text]))),
    CONSTRAINT promo_codes_value_check CHECK ((value > 0))
);
CREATE TABLE public.promo_uses (
    appointment_id uuid NOT NULL,
    promo_code_id uuid NOT NULL,
    patient_id uuid NOT NULL,
    counted boolean NOT NULL
);
CREATE TABLE public.push_batches (
    id bigint NOT NULL,
    notice_ids uuid[] NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    retry_at timestamp with time zone NOT NULL,
    accepted_at timestamp with time zone
);
ALTER TABLE public.push_batches ALTER COLUMN id ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.push_batches_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE SEQUENCE public.receipt_numbers
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.refunds (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    payment_id uuid NOT NULL,
    amount_xof integer NOT NULL,
    cause text,
    status text NOT NULL,
    reference text,
    requested_at timestamp with time zone NOT NULL,
    next_try_at timestamp with time zone,
    paid_at timestamp with time zone,
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['requested'::text, 'paid'::text])))
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    patient_id uuid NOT NULL,
    salt text NOT NULL,
    generation integer DEFAULT 0 NOT NULL,
    device_name text,
    push_token text,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    phone_proof text
);
CREATE TABLE public.sign_in_codes (
    address text NOT NULL,
    sealed_code text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    sent_at timestamp with time zone,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.slots (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    doctor_id uuid NOT NULL,
    starts_at timestamp with time zone NOT NULL,
    duration_min integer NOT NULL,
    status text DEFAULT 'free'::text NOT NULL,
    held_until timestamp with time zone,
    withdrawn boolean DEFAULT false NOT NULL,
    from_hours boolean DEFAULT false NOT NULL,
    CONSTRAINT slots_duration_min_check CHECK ((duration_min = ANY (ARRAY[15, 30]))),
    CONSTRAINT slots_status_check CHECK ((status = ANY (ARRAY['free'::text, 'held'::text, 'booked'::text])))
);
CREATE TABLE public.tasks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    patient_id uuid NOT NULL,
    dependant_id uuid,
    doctor_id uuid NOT NULL,
    appointment_id uuid NOT NULL,
    kind text NOT NULL,
    test text,
    prescription_id uuid,
    due_on date,
    shows_at timestamp with time zone NOT NULL,
    lapses_at timestamp with time zone NOT NULL,
    remind_at timestamp with time zone,
    closed_as text,
    CONSTRAINT tasks_closed_as_check CHECK ((closed_as = ANY (ARRAY['done'::text, 'dismissed'::text]))),
    CONSTRAINT tasks_kind_check CHECK ((kind = ANY (ARRAY['result'::text, 'follow_up'::text, 'renewal'::text])))
);
CREATE TABLE public.unused_files (
    path text NOT NULL,
    remove_at timestamp with time zone NOT NULL
);
CREATE TABLE public.upload_parts (
    upload_id uuid NOT NULL,
    start_byte integer NOT NULL,
    sealed bytea NOT NULL
);
ALTER TABLE ONLY public.upload_parts ALTER COLUMN sealed SET STORAGE EXTERNAL;
CREATE TABLE public.uploads (
    id uuid NOT NULL,
    patient_id uuid,
    doctor_id uuid,
    size_bytes integer NOT NULL,
    received_bytes integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    CONSTRAINT uploads_check CHECK ((received_bytes <= size_bytes)),
    CONSTRAINT uploads_check1 CHECK ((num_nonnulls(patient_id, doctor_id) = 1))
);
CREATE TABLE public.weekly_hours (
    doctor_id uuid NOT NULL,
    weekday integer NOT NULL,
    from_min integer NOT NULL,
    until_min integer NOT NULL,
    duration_min integer NOT NULL,
    CONSTRAINT weekly_hours_check CHECK (((from_min < until_min) AND (until_min <= 1440))),
    CONSTRAINT weekly_hours_duration_min_check CHECK ((duration_min = ANY (ARRAY[15, 30]))),
    CONSTRAINT weekly_hours_weekday_check CHECK (((weekday >= 0) AND (weekday <= 6)))
);
INSERT INTO public.access_log OVERRIDING SYSTEM VALUE VALUES (1, 'a6548c22-d68f-462b-9ce7-4a165bed2d4a', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', 'f0fb2351-3b80-4756-ac31-451cf99519c8', 'appointment', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', '2027-03-01 09:00:00+00');
INSERT INTO public.access_log OVERRIDING SYSTEM VALUE VALUES (2, 'a6548c22-d68f-462b-9ce7-4a165bed2d4a', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', 'f0fb2351-3b80-4756-ac31-451cf99519c8', 'appointment', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', '2027-03-01 09:00:00+00');
INSERT INTO public.appointments VALUES ('c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '0e78c375-b022-4cae-bb7d-9f9bd93ab573', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', '57b95cc3-ed42-4b72-a28e-23a5eb5618c7', '2027-03-01 08:55:00+00', 15, 'video', 'Fièvre depuis deux jours', 'completed', 'completed', 'doctor', NULL, 10000, 0, 10000, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', NULL, NULL, NULL, false, NULL, false, NULL);
INSERT INTO public.appointments VALUES ('2519f638-d5ef-48f9-ab77-1cabf0d1e2f6', 'f0fb2351-3b80-4756-ac31-451cf99519c8', NULL, '133aa107-0a33-4906-bfa7-cef8a4d5b73e', 'c9568916-f9df-4347-bb45-5d25b6557308', '2027-03-03 09:00:00+00', 15, 'video', 'Fièvre depuis deux jours', 'confirmed', 'paid', 'provider', '81cf112d-d090-4886-8bc2-da3016bf9835', 10000, 2000, 8000, '2027-03-01 09:00:00+00', '2027-03-01 09:10:00+00', '2027-03-01 09:00:00+00', NULL, NULL, NULL, 1, NULL, NULL, true, NULL, false, NULL);
INSERT INTO public.conclusions VALUES ('c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 1, 'f0fb2351-3b80-4756-ac31-451cf99519c8', '{"sex": "M", "fullName": "Issa Traoré", "weightKg": 16.5, "birthDate": "2022-08-12"}', '{"city": "Abidjan", "fullName": "Aminata Koné", "licenceNo": "1508b312", "specialty": "Pédiatrie", "hospitalName": "CHU de Cocody"}', 'Faites-le boire souvent.', 'Allez à l’hôpital s’il devient somnolent.', '["Goutte épaisse"]', 'Pédiatrie, CHU de Bouaké', '2027-03-20', '2027-03-01 09:00:00+00');
INSERT INTO public.credentials VALUES ('a6548c22-d68f-462b-9ce7-4a165bed2d4a', 'doctor', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', 'Aminata Koné', 'z2XHZ0G9YpenlaOhlltNWpAZF2guSx9La6ad_NLPb7w', '2027-03-01 09:00:00+00', NULL, '2127-02-05 09:00:00+00');
INSERT INTO public.credentials VALUES ('9a70b786-46bf-493a-b497-0882f77bd425', 'doctor', '133aa107-0a33-4906-bfa7-cef8a4d5b73e', 'Aminata Koné', 'zaTCWR6ItNC7R5LbnaCYZ8TIUu8VvT7fzYUEQa4Pl9k', '2027-03-01 09:00:00+00', NULL, '2127-02-05 09:00:00+00');
INSERT INTO public.dependants VALUES ('0e78c375-b022-4cae-bb7d-9f9bd93ab573', 'f0fb2351-3b80-4756-ac31-451cf99519c8', 'Issa Traoré', '2022-08-12', 'M', 16.5, '2027-03-01', 'Arachide', '2027-03-01 09:00:00+00', NULL);
INSERT INTO public.doctors VALUES ('76a360c9-ca4d-4dad-9a6d-80b34703dcd7', '48b8781e-275e-4468-ae17-360fb2d7ff6f', 'Aminata Koné', 'Pédiatrie', '1508b312', '', '{Français,Dioula}', '{video,chat}', 10000, true, NULL, NULL, '737', NULL, NULL);
INSERT INTO public.doctors VALUES ('133aa107-0a33-4906-bfa7-cef8a4d5b73e', '23137e7f-4432-4466-9cd7-2b6be7a88fd4', 'Aminata Koné', 'Pédiatrie', 'b55d387a', '', '{Français,Dioula}', '{video,chat}', 10000, true, NULL, NULL, '759', NULL, NULL);
INSERT INTO public.documents VALUES ('409cfb9d-3035-4e24-b802-34f21782126a', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '0e78c375-b022-4cae-bb7d-9f9bd93ab573', NULL, 'Sérologie <b>&', 'lab', 'image/jpeg', 2240, 600, 400, 'documents/40/409cfb9d-3035-4e24-b802-34f21782126a', 'documents/40/409cfb9d-3035-4e24-b802-34f21782126a.thumbnail', 'patient', NULL, '2027-03-01 09:00:00+00', 1, NULL, NULL);
INSERT INTO public.heartbeat VALUES ('2027-03-01 09:00:00+00');
INSERT INTO public.hospitals VALUES ('48b8781e-275e-4468-ae17-360fb2d7ff6f', 'CHU de Cocody', 'Abidjan', 'Abidjan', true);
INSERT INTO public.hospitals VALUES ('23137e7f-4432-4466-9cd7-2b6be7a88fd4', 'CHU de Cocody', 'Abidjan', 'Abidjan', true);
INSERT INTO public.kysely_migration VALUES ('001-platform', '2027-01-09T07:08:42.665Z');
INSERT INTO public.kysely_migration VALUES ('002-directory', '2027-01-09T07:08:42.678Z');
INSERT INTO public.kysely_migration VALUES ('003-accounts', '2027-01-09T07:08:42.700Z');
INSERT INTO public.kysely_migration VALUES ('004-booking', '2027-01-09T07:08:42.721Z');
INSERT INTO public.kysely_migration VALUES ('005-payments', '2027-01-09T07:08:42.742Z');
INSERT INTO public.kysely_migration VALUES ('006-documents', '2027-01-09T07:08:42.766Z');
INSERT INTO public.kysely_migration VALUES ('007-chat', '2027-01-09T07:08:42.781Z');
INSERT INTO public.kysely_migration VALUES ('008-calls', '2027-01-09T07:08:42.788Z');
INSERT INTO public.kysely_migration VALUES ('009-prescriptions', '2027-01-09T07:08:42.811Z');
INSERT INTO public.kysely_migration VALUES ('010-reminders', '2027-01-09T07:08:42.835Z');
INSERT INTO public.kysely_migration VALUES ('011-roster', '2027-01-09T07:08:42.867Z');
INSERT INTO public.kysely_migration VALUES ('012-listing', '2027-01-09T07:08:42.885Z');
INSERT INTO public.kysely_migration VALUES ('013-plain-names', '2027-01-09T07:08:42.898Z');
INSERT INTO public.kysely_migration VALUES ('014-attendance', '2027-01-09T07:08:42.921Z');
INSERT INTO public.kysely_migration VALUES ('015-ring', '2027-01-09T07:08:42.929Z');
INSERT INTO public.kysely_migration VALUES ('016-replies-and-pages', '2027-01-09T07:08:42.948Z');
INSERT INTO public.kysely_migration VALUES ('017-conclusions', '2027-01-09T07:08:42.980Z');
INSERT INTO public.kysely_migration VALUES ('018-portraits', '2027-01-09T07:08:42.992Z');
INSERT INTO public.kysely_migration VALUES ('019-family', '2027-01-09T07:08:42.996Z');
INSERT INTO public.kysely_migration VALUES ('020-operations', '2027-01-09T07:08:43.005Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.messages VALUES ('aa8ece0e-a6ff-4ff3-b8aa-f3ec269623bf', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 1, 'patient', 'first', 'Les boutons me démangent', NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.notices VALUES ('f6634ab3-bf43-43e8-b33a-8547365fe4df', 'f0fb2351-3b80-4756-ac31-451cf99519c8', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 'follow_up', '{"dueOn": "2027-03-20", "taskId": "85b2163b-fd99-4093-9641-da56e4271c0d", "doctorId": "76a360c9-ca4d-4dad-9a6d-80b34703dcd7", "dependantId": "0e78c375-b022-4cae-bb7d-9f9bd93ab573"}', '2027-03-17 09:00:00+00', '2027-03-22 00:00:00+00', NULL, NULL, '2027-03-17 09:30:00+00', 0, NULL, NULL, false, NULL, 4, 0);
INSERT INTO public.notices VALUES ('6a364539-5906-482b-b566-df7641f7c8a2', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '2519f638-d5ef-48f9-ab77-1cabf0d1e2f6', 'h24', '{"mode": "video", "startsAt": "2027-03-03T09:00:00.000Z"}', '2027-03-02 09:00:00+00', '2027-03-03 08:45:00+00', NULL, NULL, '2027-03-02 09:30:00+00', 0, NULL, NULL, false, NULL, 3, 0);
INSERT INTO public.notices VALUES ('1dfdaa89-e0be-4c19-8df0-5517d8d2cfd9', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '2519f638-d5ef-48f9-ab77-1cabf0d1e2f6', 'min15', '{"mode": "video", "startsAt": "2027-03-03T09:00:00.000Z"}', '2027-03-03 08:45:00+00', '2027-03-03 09:00:00+00', NULL, NULL, '2027-03-03 08:47:00+00', 0, NULL, NULL, false, NULL, 1, 0);
INSERT INTO public.notices VALUES ('b543ad5a-5503-44dc-9d3e-48376e974442', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '2519f638-d5ef-48f9-ab77-1cabf0d1e2f6', 'starting', '{"mode": "video", "startsAt": "2027-03-03T09:00:00.000Z"}', '2027-03-03 09:00:00+00', '2027-03-03 09:30:00+00', '2027-03-01 09:00:00+00', NULL, NULL, 0, NULL, NULL, false, NULL, 2, 0);
INSERT INTO public.notices VALUES ('e1c69726-9c01-4db3-87f0-3e859c7557a7', 'f0fb2351-3b80-4756-ac31-451cf99519c8', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 'prescription', '{"prescriptionId": "fb068a9d-a90e-4151-8551-5ad9e21db389"}', '2027-03-01 09:00:00+00', '2027-03-08 09:00:00+00', NULL, '2027-03-01 09:00:00+00', NULL, 0, NULL, NULL, false, NULL, 4, 0);
INSERT INTO public.notices VALUES ('a44ccf73-8997-4f18-8733-acb08dfed20e', 'f0fb2351-3b80-4756-ac31-451cf99519c8', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 'conclusion', '{"version": 1, "startsAt": "2027-03-01T08:55:00.000Z"}', '2027-03-01 09:00:00+00', '2027-03-08 09:00:00+00', NULL, '2027-03-01 09:00:00+00', NULL, 0, NULL, NULL, false, NULL, 4, 0);
INSERT INTO public.patients VALUES ('f0fb2351-3b80-4756-ac31-451cf99519c8', 'eceafb3e-1fa8-4683-afc6-f5102c899e71', '+2250528975989', NULL, 'Awa Traoré', '1990-04-03', 'F', '+2250528975989', 'Pénicilline', 'fr', 'test', '2027-03-01 09:00:00+00', true, true, NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 'MXQjeadXr_EDX9jz5swpnma6IyKU-jUW0636Cj2cJ4M', '0mgtAGQhGhJ1EsUOeUzB7ZrMtw/D2Sl/66gYB0M2dw21E6c4qSRAsU4x2q+R4gEA6Ua/L4NMptuTEWj6DoFvWQ==', 1, NULL, NULL, NULL, NULL);
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES ('4d8e098a-ec4c-44bf-8309-714993d80530', 1, '2519f638-d5ef-48f9-ab77-1cabf0d1e2f6', 'orange_money', 8000, '81cf112d-d090-4886-8bc2-da3016bf9835', 'MP5AF235.CDB7.ABB227', 'succeeded', 'NGYB1161396BF0851FF9193', '5af235cdb7bb227930c816badcc05a3f8ddd1b6d2aa678beb219befe5cc2a2a4', 'http://127.0.0.1:13590/dev/checkouts/5af235cdb7bb227930c816badcc05a3f8ddd1b6d2aa678beb219befe5cc2a2a4', '8606580e05248d46df2e25bb906ce6ce', false, NULL, true, '2027-03-01 09:00:00+00', NULL, NULL, NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', '23137e7f-4432-4466-9cd7-2b6be7a88fd4', 'CHU de Cocody');
INSERT INTO public.prescriptions VALUES ('fb068a9d-a90e-4151-8551-5ad9e21db389', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '0e78c375-b022-4cae-bb7d-9f9bd93ab573', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', '79HB6RAZ', '{"sex": "M", "fullName": "Issa Traoré", "weightKg": 16.5, "birthDate": "2022-08-12"}', '{"city": "Abidjan", "fullName": "Aminata Koné", "licenceNo": "1508b312", "specialty": "Pédiatrie", "hospitalName": "CHU de Cocody"}', '[{"dosage": "1 gélule", "drugName": "Amoxicilline 500 mg", "frequency": "matin et soir", "durationDays": 7, "instructions": "Pendant le repas"}]', '2027-03-01 09:00:00+00', '2027-06-01', NULL);
INSERT INTO public.promo_codes VALUES ('81cf112d-d090-4886-8bc2-da3016bf9835', '1B1FD993BCD8', 'percent', 20, '2027-01-30 09:00:00+00', '2027-03-31 09:00:00+00', 100, 1, 1);
INSERT INTO public.promo_uses VALUES ('2519f638-d5ef-48f9-ab77-1cabf0d1e2f6', '81cf112d-d090-4886-8bc2-da3016bf9835', 'f0fb2351-3b80-4756-ac31-451cf99519c8', true);
INSERT INTO public.rate_limits VALUES ('Go6U4mG7mDwc_AzqeLWZhBNGLBcZvC53aLBgrc0F1os', 1, '2027-03-01 09:10:00+00');
INSERT INTO public.sessions VALUES ('62dd8a1d-31b1-4c49-8a40-17e05ef08732', 'f0fb2351-3b80-4756-ac31-451cf99519c8', 'y2eqGljbK7z7rCjbbFaaMg', 0, NULL, '19bdb3ece25c16d224632a88', '2027-03-01 09:00:00+00', '2027-05-30 09:00:00+00', NULL);
INSERT INTO public.slots VALUES ('57b95cc3-ed42-4b72-a28e-23a5eb5618c7', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', '2027-03-01 08:55:00+00', 15, 'booked', NULL, false, false);
INSERT INTO public.slots VALUES ('c9568916-f9df-4347-bb45-5d25b6557308', '133aa107-0a33-4906-bfa7-cef8a4d5b73e', '2027-03-03 09:00:00+00', 15, 'booked', NULL, false, false);
INSERT INTO public.tasks VALUES ('ebcb320f-0f4c-4c1c-b67c-a3970346e83f', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '0e78c375-b022-4cae-bb7d-9f9bd93ab573', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 'result', 'Goutte épaisse', NULL, NULL, '2027-03-01 00:00:00+00', '2027-04-30 09:00:00+00', NULL, NULL);
INSERT INTO public.tasks VALUES ('85b2163b-fd99-4093-9641-da56e4271c0d', 'f0fb2351-3b80-4756-ac31-451cf99519c8', '0e78c375-b022-4cae-bb7d-9f9bd93ab573', '76a360c9-ca4d-4dad-9a6d-80b34703dcd7', 'c1c5dc6f-7dd4-4c22-92e9-84c12ce9accb', 'follow_up', NULL, NULL, '2027-03-20', '2027-03-07 00:00:00+00', '2027-04-19 00:00:00+00', '2027-03-17 09:00:00+00', NULL);
SELECT pg_catalog.setval('public.access_log_id_seq', 2, true);
SELECT pg_catalog.setval('public.payments_attempt_seq', 1, true);
SELECT pg_catalog.setval('public.push_batches_id_seq', 1, false);
SELECT pg_catalog.setval('public.receipt_numbers', 1, true);
ALTER TABLE ONLY public.access_log
    ADD CONSTRAINT access_log_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.call_seats
    ADD CONSTRAINT call_seats_pkey PRIMARY KEY (appointment_id, role);
ALTER TABLE ONLY public.call_stays
    ADD CONSTRAINT call_stays_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.conclusions
    ADD CONSTRAINT conclusions_pkey PRIMARY KEY (appointment_id, version);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.days_off
    ADD CONSTRAINT days_off_doctor_id_last_day_first_day_key UNIQUE NULLS NOT DISTINCT (doctor_id, last_day, first_day);
ALTER TABLE ONLY public.days_off
    ADD CONSTRAINT days_off_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.dependants
    ADD CONSTRAINT dependants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.doctors
    ADD CONSTRAINT doctors_licence_no_key UNIQUE (licence_no);
ALTER TABLE ONLY public.doctors
    ADD CONSTRAINT doctors_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_upload_key_key UNIQUE (upload_key);
ALTER TABLE ONLY public.hospitals
    ADD CONSTRAINT hospitals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.unused_files
    ADD CONSTRAINT loose_files_pkey PRIMARY KEY (path);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_appointment_id_sender_role_client_temp_id_key UNIQUE (appointment_id, sender_role, client_temp_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_appointment_id_seq_key UNIQUE (appointment_id, seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.outages
    ADD CONSTRAINT outages_pkey PRIMARY KEY (ended_at);
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_auth_user_id_key UNIQUE (auth_user_id);
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_sign_in_email_key UNIQUE (sign_in_email);
ALTER TABLE ONLY public.patients
    ADD CONSTRAINT patients_sign_in_phone_key UNIQUE (sign_in_phone);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_order_ref_key UNIQUE (order_ref);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_provider_callback_key_key UNIQUE (provider, callback_key);
ALTER TABLE ONLY public.portraits
    ADD CONSTRAINT portraits_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.prescriptions
    ADD CONSTRAINT prescriptions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.prescriptions
    ADD CONSTRAINT prescriptions_verify_code_key UNIQUE (verify_code);
ALTER TABLE ONLY public.problem_reports
    ADD CONSTRAINT problem_reports_pkey PRIMARY KEY (appointment_id);
ALTER TABLE ONLY public.promo_codes
    ADD CONSTRAINT promo_codes_code_key UNIQUE (code);
ALTER TABLE ONLY public.promo_codes
    ADD CONSTRAINT promo_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.promo_uses
    ADD CONSTRAINT promo_uses_pkey PRIMARY KEY (appointment_id, promo_code_id);
ALTER TABLE ONLY public.push_batches
    ADD CONSTRAINT push_batches_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_key UNIQUE (payment_id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_push_token_key UNIQUE (push_token);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (address);
ALTER TABLE ONLY public.slots
    ADD CONSTRAINT slots_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.upload_parts
    ADD CONSTRAINT upload_parts_pkey PRIMARY KEY (upload_id, start_byte);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.weekly_hours
    ADD CONSTRAINT weekly_hours_pkey PRIMARY KEY (doctor_id, weekday, from_min);
CREATE INDEX access_log_by_patient ON public.access_log USING btree (patient_id, at DESC);
CREATE INDEX access_log_of_staff ON public.access_log USING btree (at, id) WHERE (doctor_id IS NULL);
CREATE INDEX appointments_booked ON public.appointments USING btree (starts_at) WHERE (status = ANY (ARRAY['confirmed'::text, 'in_progress'::text]));
CREATE INDEX appointments_by_doctor ON public.appointments USING btree (doctor_id, starts_at, id);
CREATE INDEX appointments_by_patient ON public.appointments USING btree (patient_id, starts_at, id);
CREATE INDEX appointments_holds ON public.appointments USING btree (held_until) WHERE (status = 'pending_payment'::text);
CREATE UNIQUE INDEX appointments_one_hold_per_account ON public.appointments USING btree (patient_id) WHERE (status = 'pending_payment'::text);
CREATE UNIQUE INDEX appointments_one_per_slot ON public.appointments USING btree (slot_id) WHERE (status <> ALL (ARRAY['cancelled'::text, 'expired'::text]));
CREATE INDEX appointments_upcoming_by_doctor ON public.appointments USING btree (doctor_id) WHERE (status = ANY (ARRAY['pending_payment'::text, 'confirmed'::text, 'in_progress'::text]));
CREATE INDEX call_seats_by_socket ON public.call_seats USING btree (socket_id);
CREATE INDEX call_sounds_by_stay ON public.call_sounds USING btree (stay_id);
CREATE UNIQUE INDEX call_sounds_one_open ON public.call_sounds USING btree (stay_id) WHERE (ended_at IS NULL);
CREATE INDEX call_stays_by_appointment ON public.call_stays USING btree (appointment_id);
CREATE INDEX conclusions_by_patient ON public.conclusions USING btree (patient_id, written_at, appointment_id);
CREATE INDEX dependants_by_patient ON public.dependants USING btree (patient_id);
CREATE INDEX doctors_by_change ON public.doctors USING btree (changed_in);
CREATE INDEX doctors_by_hospital ON public.doctors USING btree (hospital_id);
CREATE INDEX doctors_by_portrait ON public.doctors USING btree (portrait_id);
CREATE INDEX documents_by_appointment ON public.documents USING btree (appointment_id) WHERE (appointment_id IS NOT NULL);
CREATE INDEX documents_by_patient ON public.documents USING btree (patient_id, created_at, id);
CREATE INDEX documents_to_preview ON public.documents USING btree (preview_at) WHERE (preview_at IS NOT NULL);
CREATE INDEX messages_by_attachment ON public.messages USING btree (attachment_id) WHERE (attachment_id IS NOT NULL);
CREATE INDEX messages_unread ON public.messages USING btree (appointment_id, sender_role, seq) WHERE ((read_at IS NULL) AND (withdrawn_at IS NULL));
CREATE INDEX messages_withdrawn ON public.messages USING btree (appointment_id, seq) WHERE (withdrawn_at IS NOT NULL);
CREATE INDEX notices_by_patient ON public.notices USING btree (patient_id);
CREATE INDEX notices_due ON public.notices USING btree (send_at) WHERE (taken_at IS NULL);
CREATE INDEX notices_fallback_due ON public.notices USING btree (urgency, fallback_at) WHERE (fallback_at IS NOT NULL);
CREATE INDEX patients_by_phone ON public.patients USING btree (phone);
CREATE INDEX patients_parting ON public.patients USING btree (id) WHERE (COALESCE(parting_contact, parting_phone) IS NOT NULL);
CREATE INDEX patients_pin_resets ON public.patients USING btree (pin_reset_at) WHERE (pin_reset_at IS NOT NULL);
CREATE INDEX payments_by_appointment ON public.payments USING btree (appointment_id);
CREATE INDEX payments_by_day ON public.payments USING btree (received_at) WHERE (received_at IS NOT NULL);
CREATE INDEX payments_by_reference ON public.payments USING btree (upper(provider_ref));
CREATE INDEX payments_in_doubt ON public.payments USING btree (attempt) WHERE ((doubt IS NOT NULL) AND (doubt_resolution IS NULL));
CREATE UNIQUE INDEX payments_one_confirms ON public.payments USING btree (appointment_id) WHERE confirming;
CREATE INDEX payments_to_poll ON public.payments USING btree (provider, next_poll_at) WHERE (next_poll_at IS NOT NULL);
CREATE INDEX prescriptions_by_appointment ON public.prescriptions USING btree (appointment_id);
CREATE INDEX prescriptions_by_patient ON public.prescriptions USING btree (patient_id, issued_at, id);
CREATE INDEX problem_reports_open ON public.problem_reports USING btree (reported_at, appointment_id) WHERE (status = 'open'::text);
CREATE INDEX promo_uses_by_patient ON public.promo_uses USING btree (patient_id, promo_code_id);
CREATE INDEX promo_uses_reserved ON public.promo_uses USING btree (promo_code_id) WHERE (NOT counted);
CREATE INDEX push_batches_due ON public.push_batches USING btree (retry_at) WHERE (accepted_at IS NULL);
CREATE INDEX rate_limits_lapsed ON public.rate_limits USING btree (resets_at);
CREATE INDEX refunds_by_day ON public.refunds USING btree (paid_at) WHERE (paid_at IS NOT NULL);
CREATE INDEX refunds_by_reference ON public.refunds USING btree (upper(replace(reference, ' '::text, ''::text)));
CREATE INDEX refunds_requested ON public.refunds USING btree (requested_at, id) WHERE (status = 'requested'::text);
CREATE INDEX refunds_to_try ON public.refunds USING btree (next_try_at) WHERE (next_try_at IS NOT NULL);
CREATE INDEX sessions_by_patient ON public.sessions USING btree (patient_id);
CREATE INDEX sessions_lapsed ON public.sessions USING btree (expires_at);
CREATE UNIQUE INDEX slots_by_doctor ON public.slots USING btree (doctor_id, starts_at) WHERE (NOT withdrawn);
CREATE INDEX slots_withdrawn_from_hours ON public.slots USING btree (doctor_id, starts_at) WHERE (withdrawn AND from_hours);
CREATE INDEX tasks_by_patient ON public.tasks USING btree (patient_id);
CREATE INDEX unused_files_due ON public.unused_files USING btree (remove_at);
CREATE INDEX uploads_by_patient ON public.uploads USING btree (patient_id);
CREATE INDEX uploads_lapsed ON public.uploads USING btree (expires_at);
CREATE TRIGGER note_change BEFORE UPDATE ON public.doctors FOR EACH ROW EXECUTE FUNCTION public.note_doctor_change();
CREATE TRIGGER note_change AFTER UPDATE ON public.hospitals FOR EACH ROW WHEN ((old.* IS DISTINCT FROM new.*)) EXECUTE FUNCTION public.note_hospital_change();
ALTER TABLE ONLY public.access_log
    ADD CONSTRAINT access_log_credential_id_fkey FOREIGN KEY (credential_id) REFERENCES public.credentials(id);
ALTER TABLE ONLY public.access_log
    ADD CONSTRAINT access_log_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.access_log
    ADD CONSTRAINT access_log_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_dependant_id_fkey FOREIGN KEY (dependant_id) REFERENCES public.dependants(id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_promo_code_id_fkey FOREIGN KEY (promo_code_id) REFERENCES public.promo_codes(id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_replaced_by_id_fkey FOREIGN KEY (replaced_by_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.appointments
    ADD CONSTRAINT appointments_slot_id_fkey FOREIGN KEY (slot_id) REFERENCES public.slots(id);
ALTER TABLE ONLY public.call_seats
    ADD CONSTRAINT call_seats_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.call_seats
    ADD CONSTRAINT call_seats_stay_id_fkey FOREIGN KEY (stay_id) REFERENCES public.call_stays(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.call_sounds
    ADD CONSTRAINT call_sounds_stay_id_fkey FOREIGN KEY (stay_id) REFERENCES public.call_stays(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.call_stays
    ADD CONSTRAINT call_stays_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.conclusions
    ADD CONSTRAINT conclusions_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.conclusions
    ADD CONSTRAINT conclusions_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.days_off
    ADD CONSTRAINT days_off_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.dependants
    ADD CONSTRAINT dependants_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.doctors
    ADD CONSTRAINT doctors_hospital_id_fkey FOREIGN KEY (hospital_id) REFERENCES public.hospitals(id);
ALTER TABLE ONLY public.doctors
    ADD CONSTRAINT doctors_portrait_id_fkey FOREIGN KEY (portrait_id) REFERENCES public.portraits(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_dependant_id_fkey FOREIGN KEY (dependant_id) REFERENCES public.dependants(id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_attachment_id_fkey FOREIGN KEY (attachment_id) REFERENCES public.documents(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_hospital_id_fkey FOREIGN KEY (hospital_id) REFERENCES public.hospitals(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_promo_code_id_fkey FOREIGN KEY (promo_code_id) REFERENCES public.promo_codes(id);
ALTER TABLE ONLY public.prescriptions
    ADD CONSTRAINT prescriptions_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.prescriptions
    ADD CONSTRAINT prescriptions_dependant_id_fkey FOREIGN KEY (dependant_id) REFERENCES public.dependants(id);
ALTER TABLE ONLY public.prescriptions
    ADD CONSTRAINT prescriptions_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.prescriptions
    ADD CONSTRAINT prescriptions_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.problem_reports
    ADD CONSTRAINT problem_reports_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.promo_uses
    ADD CONSTRAINT promo_uses_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.promo_uses
    ADD CONSTRAINT promo_uses_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.promo_uses
    ADD CONSTRAINT promo_uses_promo_code_id_fkey FOREIGN KEY (promo_code_id) REFERENCES public.promo_codes(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_payment_id_fkey FOREIGN KEY (payment_id) REFERENCES public.payments(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.slots
    ADD CONSTRAINT slots_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_dependant_id_fkey FOREIGN KEY (dependant_id) REFERENCES public.dependants(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.tasks
    ADD CONSTRAINT tasks_prescription_id_fkey FOREIGN KEY (prescription_id) REFERENCES public.prescriptions(id);
ALTER TABLE ONLY public.upload_parts
    ADD CONSTRAINT upload_parts_upload_id_fkey FOREIGN KEY (upload_id) REFERENCES public.uploads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.weekly_hours
    ADD CONSTRAINT weekly_hours_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
