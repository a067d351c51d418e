-- Up Migration
CREATE DOMAIN post_type AS text CHECK (VALUE IN ('review', 'question', 'answer', 'article'));
CREATE DOMAIN report_reason AS text
  CHECK (VALUE IN ('spam', 'abuse', 'unsafe_advice', 'false_information', 'personal_details', 'other'));

-- Reports and decisions copy nothing from their target, so they outlive it and any account without naming them.
CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid REFERENCES accounts ON DELETE SET NULL,
  target_type post_type NOT NULL,
  target_id uuid NOT NULL,
  reason report_reason NOT NULL,
  resolved boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (reporter_id, target_type, target_id)
);
CREATE INDEX reports_unresolved ON reports (created_at, target_id) WHERE NOT resolved;
CREATE INDEX reports_unresolved_by_target ON reports (target_type, target_id) WHERE NOT resolved;

CREATE TABLE moderation_decisions (
  -- A sequence, because the order of two decisions matters even within one millisecond.
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  moderator_id uuid REFERENCES accounts ON DELETE SET NULL,
  action text NOT NULL CHECK (action IN ('verify', 'reject', 'revoke', 'hide', 'dismiss', 'restore')),
  vet_id uuid REFERENCES vet_profiles ON DELETE SET NULL,
  post_type post_type,
  post_id uuid,
  hide_reason report_reason,
  created_at timestamptz(3) NOT NULL,
  CHECK ((action IN ('hide', 'dismiss', 'restore')) = (post_type IS NOT NULL AND post_id IS NOT NULL)),
  CHECK ((action = 'hide') = (hide_reason IS NOT NULL))
);
CREATE INDEX moderation_decisions_by_moderator ON moderation_decisions (moderator_id);
CREATE INDEX moderation_decisions_by_vet ON moderation_decisions (vet_id);
CREATE INDEX moderation_decisions_by_post ON moderation_decisions (post_id, id);

-- Free text can identify the vet, so it is deleted with the profile while its decision stays.
CREATE TABLE rejection_reasons (
  decision_id bigint PRIMARY KEY REFERENCES moderation_decisions ON DELETE CASCADE,
  vet_id uuid NOT NULL REFERENCES vet_profiles ON DELETE CASCADE,
  reason text NOT NULL
);
CREATE INDEX rejection_reasons_by_vet ON rejection_reasons (vet_id, decision_id);
