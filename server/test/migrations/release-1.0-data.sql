-- At least one row for each table of users' data in release 1.0, which ends with migration 0018. Do not edit.
DO $$
DECLARE
  owner_id constant uuid := gen_random_uuid();
  vet_id constant uuid := gen_random_uuid();
  pet_id constant uuid := gen_random_uuid();
  prescription_id constant uuid := gen_random_uuid();
  reminder_id constant uuid := gen_random_uuid();
  booking_id constant uuid := gen_random_uuid();
  question_id constant uuid := gen_random_uuid();
  instant constant timestamptz := '2027-04-06T08:00:00Z';
BEGIN
  INSERT INTO accounts (id, auth_subject, role, name, time_zone, created_at)
  VALUES (owner_id, 'owner@example.com', 'owner', 'Sam Reed', 'Europe/Berlin', instant),
    (vet_id, 'vet@example.com', 'vet', 'Dr Jürgen Müller', 'Europe/Berlin', instant);
  INSERT INTO sign_in_codes (email, code_hash, created_at) VALUES ('owner@example.com', sha256('code'), instant);
  INSERT INTO sessions (token_hash, auth_subject, last_used_at) VALUES (sha256('token'), 'owner@example.com', instant);
  INSERT INTO images (path, uploader_id, purpose, status, created_at)
  VALUES ('licence.jpg', vet_id, 'licence', 'attached', instant), ('pet.jpg', owner_id, 'pet', 'attached', instant);

  INSERT INTO vet_profiles (
    account_id, specialty, licence_no, licence_photo_path, status, clinic_name, search_text, address, lat, lng,
    time_zone, bio, rating_avg, rating_count, submitted_at
  ) VALUES (
    vet_id, 'general', 'BY 4471', 'licence.jpg', 'verified', 'Isar Clinic', 'dr jurgen muller isar clinic',
    'Tal 1, Munich', 48.14, 11.58, 'Europe/Berlin', 'Small animals', 5, 1, instant
  );
  INSERT INTO favourite_vets (owner_id, vet_id, created_at) VALUES (owner_id, vet_id, instant);
  INSERT INTO availability_rules (vet_id, weekday, start_time, end_time, slot_minutes)
  VALUES (vet_id, 2, '09:00', '24:00', 30);
  INSERT INTO blocked_periods (vet_id, start_date, end_date) VALUES (vet_id, '2027-05-01', '2027-05-03');

  INSERT INTO pets (id, owner_id, name, species, sex, created_at)
  VALUES (pet_id, owner_id, 'Biscuit', 'dog', 'unknown', instant);
  INSERT INTO pet_photos (id, pet_id, path, sort_order) VALUES (gen_random_uuid(), pet_id, 'pet.jpg', 0);
  INSERT INTO pet_weights (pet_id, measured_on, weight_kg) VALUES (pet_id, '2027-04-06', 12.5);
  INSERT INTO vaccinations (id, pet_id, name, given_on) VALUES (gen_random_uuid(), pet_id, 'Rabies', '2027-04-06');
  INSERT INTO prescriptions (id, pet_id, drug, dose, frequency, start_on)
  VALUES (prescription_id, pet_id, 'Meloxicam', '1 tablet', 'Once a day', '2027-04-06');
  INSERT INTO doses (prescription_id, due_on, time_of_day, due_at)
  VALUES (prescription_id, '2027-04-06', '10:00', instant);
  INSERT INTO reminders (id, owner_id, title, start_on, time_of_day, time_zone, repeat, status, occurrence_at)
  VALUES (reminder_id, owner_id, 'Order food', '2027-04-06', '10:00', 'Europe/Berlin', 'none', 'active', instant);
  INSERT INTO notifications (id, account_id, kind, subject_id, title, body, created_at)
  VALUES (gen_random_uuid(), owner_id, 'reminder_due', reminder_id, 'Order food', 'Due today', instant);

  -- The second booking has outlived its owner, its vet and its pet.
  INSERT INTO bookings (
    id, owner_id, vet_id, pet_id, starts_at, ends_at, time_zone, status, expires_at, completed_at, closed_at, created_at
  )
  SELECT *, instant, instant + interval '30 minutes', 'Europe/Berlin', 'completed', instant, instant, instant, instant
  FROM (VALUES (booking_id, owner_id, vet_id, pet_id), (gen_random_uuid(), NULL, NULL, NULL)) AS ids;
  INSERT INTO record_views (booking_id, last_opened_at) VALUES (booking_id, instant);
  INSERT INTO visit_summaries (booking_id, pet_id, visited_on, note, vaccinations, prescriptions)
  VALUES (booking_id, pet_id, '2027-04-06', 'Healthy', '[]', '[]');
  INSERT INTO reviews (id, booking_id, vet_id, owner_id, stars, created_at)
  VALUES (gen_random_uuid(), booking_id, vet_id, owner_id, 5, instant);

  INSERT INTO questions (id, asker_id, category, title, body, status, answer_count, created_at)
  VALUES (question_id, owner_id, 'nutrition', 'How much food?', 'He is always hungry.', 'answered', 1, instant);
  INSERT INTO answers (id, question_id, vet_id, body, created_at)
  VALUES (gen_random_uuid(), question_id, vet_id, 'Weigh each meal.', instant);
  INSERT INTO articles (id, vet_id, category, title, body, status, updated_at)
  VALUES (gen_random_uuid(), vet_id, 'nutrition', 'Feeding puppies', '', 'draft', instant);

  INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (owner_id, vet_id, instant);
  INSERT INTO reports (reporter_id, target_type, target_id, reason, created_at)
  VALUES (vet_id, 'question', question_id, 'spam', instant);
  INSERT INTO moderation_decisions (action, vet_id, created_at) VALUES ('reject', vet_id, instant);
  INSERT INTO rejection_reasons (decision_id, vet_id, reason) VALUES (lastval(), vet_id, 'Expired licence');
END
$$;
