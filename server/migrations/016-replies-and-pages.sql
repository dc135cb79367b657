alter table messages
  add column reply_to_id uuid,
  add column withdrawn_at timestamptz,
  add column withdrawn_kind text check (withdrawn_kind in ('text', 'photo', 'document')),
  -- The document that went with the message, so that a phone can remove its own copy.
  add column deleted_document_id uuid,
  add check (withdrawn_at is null or (body is null and attachment_id is null));

drop index messages_unread;
create index messages_unread on messages (appointment_id, sender_role, seq)
  where read_at is null and withdrawn_at is null;
create index messages_withdrawn on messages (appointment_id, seq) where withdrawn_at is not null;

alter table documents
  add column page_count integer,
  -- When a job is next to count the pages of this PDF and draw its first.
  add column preview_at timestamptz,
  -- The task that asked for it.
  add column task_id uuid;
update documents set page_count = 1 where mime_type <> 'application/pdf';
update documents set preview_at = created_at where mime_type = 'application/pdf';
create index documents_to_preview on documents (preview_at) where preview_at is not null;
