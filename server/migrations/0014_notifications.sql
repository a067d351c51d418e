-- Up Migration
-- The in-app inbox, and the outbox of push messages and emails.
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The other account that the text names or quotes. Its deletion removes the notification.
  mentioned_account_id uuid REFERENCES accounts ON DELETE CASCADE,
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  -- These keys remove a notification with its subject, also when the deletion cascades from a pet.
  reminder_id uuid GENERATED ALWAYS AS (CASE WHEN kind = 'reminder_due' THEN subject_id END) STORED
    REFERENCES reminders ON DELETE CASCADE,
  prescription_id uuid GENERATED ALWAYS AS (CASE WHEN kind = 'dose_due' THEN subject_id END) STORED
    REFERENCES prescriptions ON DELETE CASCADE,
  title text NOT NULL,
  body text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  -- The earliest next attempt of each channel, or null when none is needed. A lease moves it forward.
  push_due_at timestamptz(3),
  email_due_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX notifications_by_account ON notifications (account_id, created_at, id);
CREATE INDEX notifications_by_subject ON notifications (subject_id);
CREATE INDEX notifications_by_mentioned_account ON notifications (mentioned_account_id)
  WHERE mentioned_account_id IS NOT NULL;
CREATE INDEX notifications_by_reminder ON notifications (reminder_id) WHERE reminder_id IS NOT NULL;
CREATE INDEX notifications_by_prescription ON notifications (prescription_id) WHERE prescription_id IS NOT NULL;
CREATE INDEX notifications_by_push_due ON notifications (push_due_at) WHERE push_due_at IS NOT NULL;
CREATE INDEX notifications_by_email_due ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;
CREATE INDEX notifications_by_creation ON notifications (created_at);
