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
    vouched_at timestamp with time zone NOT NULL
);
CREATE TABLE public.call_stays (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    appointment_id uuid NOT NULL,
    role text NOT NULL,
    started_at timestamp with time zone NOT NULL,
    ended_at timestamp with time zone,
    CONSTRAINT call_stays_role_check CHECK ((role = ANY (ARRAY['patient'::text, 'doctor'::text])))
);
CREATE TABLE public.credentials (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    role text NOT NULL,
    doctor_id uuid,
    holder text NOT NULL,
    token_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    revoked_at timestamp with time zone,
    CONSTRAINT credentials_check CHECK (((role = 'doctor'::text) = (doctor_id IS NOT NULL))),
    CONSTRAINT credentials_role_check CHECK ((role = ANY (ARRAY['doctor'::text, 'staff'::text])))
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
    search_text text DEFAULT ''::text NOT NULL,
    specialty_key text GENERATED ALWAYS AS (split_part(search_text, ' '::text, 2)) STORED,
    city_key text GENERATED ALWAYS AS (split_part(search_text, ' '::text, 4)) STORED,
    next_slot_at timestamp with time zone,
    slots_filled_until timestamp with time zone,
    changed_in xid8 DEFAULT pg_current_xact_id() NOT NULL,
    CONSTRAINT doctors_fee_xof_check CHECK ((fee_xof >= 0)),
    CONSTRAINT doctors_modes_check CHECK ((modes <@ ARRAY['video'::text, 'chat'::text]))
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
    CONSTRAINT documents_type_check CHECK ((type = ANY (ARRAY['lab'::text, 'imaging'::text, 'report'::text, 'photo'::text, 'other'::text]))),
    CONSTRAINT documents_uploaded_by_check CHECK ((uploaded_by = ANY (ARRAY['patient'::text, 'doctor'::text])))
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
CREATE TABLE public.loose_files (
    path text NOT NULL,
    remove_at timestamp with time zone NOT NULL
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
    CONSTRAINT messages_sender_role_check CHECK ((sender_role = ANY (ARRAY['patient'::text, 'doctor'::text])))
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
    fallback_waits_for_day boolean DEFAULT false NOT NULL,
    fallback_to text,
    fallback_sent_by text,
    CONSTRAINT notices_fallback_sent_by_check CHECK ((fallback_sent_by = ANY (ARRAY['sms'::text, 'email'::text])))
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
    CONSTRAINT patients_language_check CHECK ((language = ANY (ARRAY['fr'::text, 'en'::text]))),
    CONSTRAINT patients_sex_check CHECK ((sex = ANY (ARRAY['F'::text, 'M'::text, 'other'::text])))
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
    retry_at timestamp with time zone NOT NULL
);
ALTER TABLE public.push_batches ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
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
    expires_at timestamp with time zone NOT NULL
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
INSERT INTO public.access_log OVERRIDING SYSTEM VALUE VALUES (1, 'b5f557ba-2939-40e9-9110-7316aac55dc2', '465dd51f-ad43-405c-927f-cb02f3406a32', '72c7bc52-8eab-4656-94f0-d254b147de1b', 'appointment', '3f6f7cc9-648c-480d-90c5-76efc90359ba', '2027-03-01 09:00:00+00');
INSERT INTO public.appointments VALUES ('3f6f7cc9-648c-480d-90c5-76efc90359ba', '72c7bc52-8eab-4656-94f0-d254b147de1b', '149693b9-3372-4d22-b366-08494230b4fe', '465dd51f-ad43-405c-927f-cb02f3406a32', '5057d28a-48d9-46fe-a60e-3bb6f5f2ad4c', '2027-03-01 08:55:00+00', 15, 'video', 'Fièvre depuis deux jours', 'completed', 'completed', 'doctor', NULL, 10000, 0, 10000, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', NULL);
INSERT INTO public.appointments VALUES ('6288eb46-2bd3-4bed-a8bc-97a8aa2d38c5', '72c7bc52-8eab-4656-94f0-d254b147de1b', NULL, 'e4031f6a-365e-4a3f-9553-5e965e441c0b', '0580aa42-c793-400f-9bcf-59a1c5777a98', '2027-03-03 09:00:00+00', 15, 'video', 'Fièvre depuis deux jours', 'confirmed', 'paid', 'provider', 'ed68422e-f92b-404b-854b-a1ae89ad97f6', 10000, 2000, 8000, '2027-03-01 09:00:00+00', '2027-03-01 09:10:00+00', '2027-03-01 09:00:00+00', NULL, NULL, NULL, 1);
INSERT INTO public.credentials VALUES ('b5f557ba-2939-40e9-9110-7316aac55dc2', 'doctor', '465dd51f-ad43-405c-927f-cb02f3406a32', 'Aminata Koné', 'My3Dcowgd0gOavHnKXjeHuFMQYvBjC_nMrZSaMbTL0k', '2027-03-01 09:00:00+00', NULL);
INSERT INTO public.credentials VALUES ('f2be3707-ddb5-48e5-b9d5-c1ebcbd0c38c', 'doctor', 'e4031f6a-365e-4a3f-9553-5e965e441c0b', 'Aminata Koné', 'LqP4zjwHvlgweYvZEWzRMCI_Jlyzjc49DqZTQZFUhqM', '2027-03-01 09:00:00+00', NULL);
INSERT INTO public.dependants VALUES ('149693b9-3372-4d22-b366-08494230b4fe', '72c7bc52-8eab-4656-94f0-d254b147de1b', 'Issa Traoré', '2022-08-12', 'M', 16.5, '2027-03-01', 'Arachide', '2027-03-01 09:00:00+00', NULL);
INSERT INTO public.doctors VALUES ('465dd51f-ad43-405c-927f-cb02f3406a32', 'c8b757de-92b8-4f1a-aa74-8f4bdff202e7', 'Aminata Koné', 'Pédiatrie', '990edd14', '', '{Français,Dioula}', '{video,chat}', 10000, true, 'aminatakone pediatrie chudecocody abidjan pediatrie paediatrics pediatre paediatrician pediatrician pediatrics', DEFAULT, DEFAULT, NULL, NULL, '735');
INSERT INTO public.doctors VALUES ('e4031f6a-365e-4a3f-9553-5e965e441c0b', 'cae5197a-4f0b-4835-9eef-846b3d96d82d', 'Aminata Koné', 'Pédiatrie', '81e58ef5', '', '{Français,Dioula}', '{video,chat}', 10000, true, 'aminatakone pediatrie chudecocody abidjan pediatrie paediatrics pediatre paediatrician pediatrician pediatrics', DEFAULT, DEFAULT, NULL, NULL, '754');
INSERT INTO public.documents VALUES ('b505be83-b621-4af2-89cb-8bc24c31ced1', '72c7bc52-8eab-4656-94f0-d254b147de1b', '149693b9-3372-4d22-b366-08494230b4fe', NULL, 'Sérologie <b>&', 'lab', 'image/jpeg', 2240, 600, 400, 'documents/b5/b505be83-b621-4af2-89cb-8bc24c31ced1', 'documents/b5/b505be83-b621-4af2-89cb-8bc24c31ced1.thumbnail', 'patient', NULL, '2027-03-01 09:00:00+00');
INSERT INTO public.hospitals VALUES ('c8b757de-92b8-4f1a-aa74-8f4bdff202e7', 'CHU de Cocody', 'Abidjan', 'Abidjan', true);
INSERT INTO public.hospitals VALUES ('cae5197a-4f0b-4835-9eef-846b3d96d82d', 'CHU de Cocody', 'Abidjan', 'Abidjan', true);
INSERT INTO public.kysely_migration VALUES ('001-platform', '2027-01-07T05:26:07.198Z');
INSERT INTO public.kysely_migration VALUES ('002-directory', '2027-01-07T05:26:07.205Z');
INSERT INTO public.kysely_migration VALUES ('003-accounts', '2027-01-07T05:26:07.218Z');
INSERT INTO public.kysely_migration VALUES ('004-booking', '2027-01-07T05:26:07.228Z');
INSERT INTO public.kysely_migration VALUES ('005-payments', '2027-01-07T05:26:07.236Z');
INSERT INTO public.kysely_migration VALUES ('006-documents', '2027-01-07T05:26:07.244Z');
INSERT INTO public.kysely_migration VALUES ('007-chat', '2027-01-07T05:26:07.248Z');
INSERT INTO public.kysely_migration VALUES ('008-calls', '2027-01-07T05:26:07.252Z');
INSERT INTO public.kysely_migration VALUES ('009-prescriptions', '2027-01-07T05:26:07.255Z');
INSERT INTO public.kysely_migration VALUES ('010-reminders', '2027-01-07T05:26:07.260Z');
INSERT INTO public.kysely_migration VALUES ('011-roster', '2027-01-07T05:26:07.263Z');
INSERT INTO public.kysely_migration VALUES ('012-listing', '2027-01-07T05:26:07.274Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.messages VALUES ('72b622c2-7452-4cd5-9fab-92e9c11d65b3', '3f6f7cc9-648c-480d-90c5-76efc90359ba', 1, 'patient', 'first', 'Les boutons me démangent', NULL, '2027-03-01 09:00:00+00', NULL);
INSERT INTO public.notices VALUES ('364973a3-a49c-4d66-9950-9c424c74d7fb', '72c7bc52-8eab-4656-94f0-d254b147de1b', '6288eb46-2bd3-4bed-a8bc-97a8aa2d38c5', 'h24', '{"mode": "video", "startsAt": "2027-03-03T09:00:00.000Z"}', '2027-03-02 09:00:00+00', '2027-03-03 08:45:00+00', NULL, NULL, '2027-03-02 09:30:00+00', 0, false, NULL, NULL);
INSERT INTO public.notices VALUES ('0c711ee9-0ca2-46e6-a0ae-5933c5c0efaa', '72c7bc52-8eab-4656-94f0-d254b147de1b', '6288eb46-2bd3-4bed-a8bc-97a8aa2d38c5', 'min15', '{"mode": "video", "startsAt": "2027-03-03T09:00:00.000Z"}', '2027-03-03 08:45:00+00', '2027-03-03 09:00:00+00', NULL, NULL, '2027-03-03 08:47:00+00', 0, false, NULL, NULL);
INSERT INTO public.notices VALUES ('3ffa0b9f-0601-4808-9cfd-ef9466ea27da', '72c7bc52-8eab-4656-94f0-d254b147de1b', '3f6f7cc9-648c-480d-90c5-76efc90359ba', 'prescription', '{"startsAt": "2027-03-01T08:55:00.000Z", "prescriptionId": "3bfe2674-39d5-4ada-94a5-51b101e2119e"}', '2027-03-01 09:00:00+00', '2027-03-08 09:00:00+00', NULL, '2027-03-01 09:00:00+00', NULL, 0, true, NULL, NULL);
INSERT INTO public.patients VALUES ('72c7bc52-8eab-4656-94f0-d254b147de1b', '783a1b24-eb49-4262-98be-2e30a44d4ac6', '+2250509886898', NULL, 'Awa Traoré', '1990-04-03', 'F', '+2250509886898', 'Pénicilline', 'fr', 'test', '2027-03-01 09:00:00+00', true, true, NULL, '2027-03-01 09:00:00+00', NULL);
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES ('d6678895-5df8-4c7f-b07d-ff4b24f43f80', 1, '6288eb46-2bd3-4bed-a8bc-97a8aa2d38c5', 'orange_money', 8000, 'ed68422e-f92b-404b-854b-a1ae89ad97f6', 'MP6848D4.3192.A42578', 'succeeded', 'NGYC78C2907C44047B7F2A2', '6848d4319242578b9d87a891b9c8c82825643341463274e370236e756eacd302', 'http://127.0.0.1:35495/dev/checkouts/6848d4319242578b9d87a891b9c8c82825643341463274e370236e756eacd302', '05f5c2c7d45cfcda038349c9f7448a5b', false, NULL, true, '2027-03-01 09:00:00+00', NULL, NULL, NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00');
INSERT INTO public.prescriptions VALUES ('3bfe2674-39d5-4ada-94a5-51b101e2119e', '3f6f7cc9-648c-480d-90c5-76efc90359ba', '72c7bc52-8eab-4656-94f0-d254b147de1b', '149693b9-3372-4d22-b366-08494230b4fe', '465dd51f-ad43-405c-927f-cb02f3406a32', 'K5PEUC3R', '{"sex": "M", "fullName": "Issa Traoré", "weightKg": 16.5, "birthDate": "2022-08-12"}', '{"city": "Abidjan", "fullName": "Aminata Koné", "licenceNo": "990edd14", "specialty": "Pédiatrie", "hospitalName": "CHU de Cocody"}', '[{"dosage": "1 gélule", "drugName": "Amoxicilline 500 mg", "frequency": "matin et soir", "durationDays": 7, "instructions": "Pendant le repas"}]', '2027-03-01 09:00:00+00', '2027-06-01', NULL);
INSERT INTO public.promo_codes VALUES ('ed68422e-f92b-404b-854b-a1ae89ad97f6', 'B393858FEFDD', 'percent', 20, '2027-01-30 09:00:00+00', '2027-03-31 09:00:00+00', 100, 1, 1);
INSERT INTO public.promo_uses VALUES ('6288eb46-2bd3-4bed-a8bc-97a8aa2d38c5', 'ed68422e-f92b-404b-854b-a1ae89ad97f6', '72c7bc52-8eab-4656-94f0-d254b147de1b', true);
INSERT INTO public.rate_limits VALUES ('DkzKADErp2qvBs1Da-JQoYPUzUujQ2EJ3DwTAVuBd7I', 1, '2027-03-01 09:10:00+00');
INSERT INTO public.sessions VALUES ('6fc52580-f0bf-4ab2-aecb-23b567506432', '72c7bc52-8eab-4656-94f0-d254b147de1b', 'dFiWo-pc-kwCb33_e3RFVQ', 0, NULL, 'd47b8ac33a99ad20630e4c58', '2027-03-01 09:00:00+00', '2027-05-30 09:00:00+00');
INSERT INTO public.slots VALUES ('5057d28a-48d9-46fe-a60e-3bb6f5f2ad4c', '465dd51f-ad43-405c-927f-cb02f3406a32', '2027-03-01 08:55:00+00', 15, 'booked', NULL, false, false);
INSERT INTO public.slots VALUES ('0580aa42-c793-400f-9bcf-59a1c5777a98', 'e4031f6a-365e-4a3f-9553-5e965e441c0b', '2027-03-03 09:00:00+00', 15, 'booked', NULL, false, false);
SELECT pg_catalog.setval('public.access_log_id_seq', 1, true);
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
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_token_hash_key UNIQUE (token_hash);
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
ALTER TABLE ONLY public.loose_files
    ADD CONSTRAINT loose_files_pkey PRIMARY KEY (path);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_appointment_id_sender_role_client_temp_id_key UNIQUE (appointment_id, sender_role, client_temp_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_appointment_id_seq_key UNIQUE (appointment_id, seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notices
    ADD CONSTRAINT notices_pkey PRIMARY KEY (id);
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
ALTER TABLE ONLY public.upload_parts
    ADD CONSTRAINT upload_parts_pkey PRIMARY KEY (upload_id, start_byte);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.weekly_hours
    ADD CONSTRAINT weekly_hours_pkey PRIMARY KEY (doctor_id, weekday, from_min);
CREATE INDEX access_log_by_patient ON public.access_log USING btree (patient_id, at DESC);
CREATE INDEX appointments_booked ON public.appointments USING btree (starts_at) WHERE (status = ANY (ARRAY['confirmed'::text, 'in_progress'::text]));
CREATE INDEX appointments_by_doctor ON public.appointments USING btree (doctor_id, starts_at, id);
CREATE INDEX appointments_by_patient ON public.appointments USING btree (patient_id, starts_at, id);
CREATE INDEX appointments_holds ON public.appointments USING btree (held_until) WHERE (status = 'pending_payment'::text);
CREATE UNIQUE INDEX appointments_one_hold_per_account ON public.appointments USING btree (patient_id) WHERE (status = 'pending_payment'::text);
CREATE UNIQUE INDEX appointments_one_per_slot ON public.appointments USING btree (slot_id) WHERE (status <> ALL (ARRAY['cancelled'::text, 'expired'::text]));
CREATE INDEX appointments_upcoming_by_doctor ON public.appointments USING btree (doctor_id) WHERE (status = ANY (ARRAY['pending_payment'::text, 'confirmed'::text, 'in_progress'::text]));
CREATE INDEX call_seats_by_socket ON public.call_seats USING btree (socket_id);
CREATE INDEX call_stays_by_appointment ON public.call_stays USING btree (appointment_id);
CREATE INDEX dependants_by_patient ON public.dependants USING btree (patient_id);
CREATE INDEX doctors_by_change ON public.doctors USING btree (changed_in);
CREATE INDEX doctors_by_hospital ON public.doctors USING btree (hospital_id);
CREATE INDEX documents_by_appointment ON public.documents USING btree (appointment_id) WHERE (appointment_id IS NOT NULL);
CREATE INDEX documents_by_patient ON public.documents USING btree (patient_id, created_at, id);
CREATE INDEX loose_files_due ON public.loose_files USING btree (remove_at);
CREATE INDEX messages_by_attachment ON public.messages USING btree (attachment_id) WHERE (attachment_id IS NOT NULL);
CREATE INDEX messages_unread ON public.messages USING btree (appointment_id, sender_role, seq) WHERE (read_at IS NULL);
CREATE INDEX notices_by_patient ON public.notices USING btree (patient_id);
CREATE INDEX notices_due ON public.notices USING btree (send_at) WHERE (taken_at IS NULL);
CREATE INDEX notices_fallback_due ON public.notices USING btree (fallback_waits_for_day, fallback_at) WHERE (fallback_at IS NOT NULL);
CREATE UNIQUE INDEX notices_one_nudge ON public.notices USING btree (appointment_id, kind) WHERE (kind = ANY (ARRAY['message'::text, 'doctor_waiting'::text]));
CREATE INDEX patients_by_phone ON public.patients USING btree (phone);
CREATE INDEX patients_parting ON public.patients USING btree (id) WHERE (parting_contact IS NOT NULL);
CREATE INDEX payments_by_appointment ON public.payments USING btree (appointment_id);
CREATE INDEX payments_by_day ON public.payments USING btree (received_at) WHERE (received_at IS NOT NULL);
CREATE INDEX payments_in_doubt ON public.payments USING btree (attempt) WHERE ((doubt IS NOT NULL) AND (doubt_resolution IS NULL));
CREATE UNIQUE INDEX payments_one_confirms ON public.payments USING btree (appointment_id) WHERE confirming;
CREATE INDEX payments_to_poll ON public.payments USING btree (next_poll_at) WHERE (next_poll_at IS NOT NULL);
CREATE INDEX prescriptions_by_appointment ON public.prescriptions USING btree (appointment_id);
CREATE INDEX prescriptions_by_patient ON public.prescriptions USING btree (patient_id, issued_at, id);
CREATE INDEX problem_reports_open ON public.problem_reports USING btree (reported_at, appointment_id) WHERE (status = 'open'::text);
CREATE INDEX promo_uses_by_patient ON public.promo_uses USING btree (patient_id, promo_code_id);
CREATE INDEX promo_uses_reserved ON public.promo_uses USING btree (promo_code_id) WHERE (NOT counted);
CREATE INDEX rate_limits_lapsed ON public.rate_limits USING btree (resets_at);
CREATE INDEX refunds_by_day ON public.refunds USING btree (paid_at) WHERE (paid_at IS NOT NULL);
CREATE INDEX refunds_requested ON public.refunds USING btree (requested_at, id) WHERE (status = 'requested'::text);
CREATE INDEX refunds_to_try ON public.refunds USING btree (next_try_at) WHERE (next_try_at IS NOT NULL);
CREATE INDEX sessions_by_patient ON public.sessions USING btree (patient_id);
CREATE INDEX sessions_lapsed ON public.sessions USING btree (expires_at);
CREATE UNIQUE INDEX slots_by_doctor ON public.slots USING btree (doctor_id, starts_at) WHERE (NOT withdrawn);
CREATE INDEX slots_withdrawn_from_hours ON public.slots USING btree (doctor_id, starts_at) WHERE (withdrawn AND from_hours);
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
    ADD CONSTRAINT appointments_slot_id_fkey FOREIGN KEY (slot_id) REFERENCES public.slots(id);
ALTER TABLE ONLY public.call_seats
    ADD CONSTRAINT call_seats_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.call_seats
    ADD CONSTRAINT call_seats_stay_id_fkey FOREIGN KEY (stay_id) REFERENCES public.call_stays(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.call_stays
    ADD CONSTRAINT call_stays_appointment_id_fkey FOREIGN KEY (appointment_id) REFERENCES public.appointments(id);
ALTER TABLE ONLY public.credentials
    ADD CONSTRAINT credentials_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.dependants
    ADD CONSTRAINT dependants_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.doctors
    ADD CONSTRAINT doctors_hospital_id_fkey FOREIGN KEY (hospital_id) REFERENCES public.hospitals(id);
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
ALTER TABLE ONLY public.upload_parts
    ADD CONSTRAINT upload_parts_upload_id_fkey FOREIGN KEY (upload_id) REFERENCES public.uploads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
ALTER TABLE ONLY public.uploads
    ADD CONSTRAINT uploads_patient_id_fkey FOREIGN KEY (patient_id) REFERENCES public.patients(id);
ALTER TABLE ONLY public.weekly_hours
    ADD CONSTRAINT weekly_hours_doctor_id_fkey FOREIGN KEY (doctor_id) REFERENCES public.doctors(id);
