-- Up Migration

-- Accounts

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 60),
  timezone text NOT NULL,
  trial_ends_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);

CREATE TABLE settings (
  id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  work_min integer NOT NULL CHECK (work_min > 0),
  short_break_min integer NOT NULL CHECK (short_break_min > 0),
  long_break_min integer NOT NULL CHECK (long_break_min > 0),
  sessions_per_long_break integer NOT NULL CHECK (sessions_per_long_break > 0),
  daily_focus_goal_min integer NOT NULL,
  sound_enabled boolean NOT NULL,
  overtime_chime_min integer NOT NULL,
  default_reminder_enabled boolean NOT NULL,
  block_start_reminder_enabled boolean NOT NULL,
  all_day_reminder_time time NOT NULL,
  morning_prompt_time time,
  evening_prompt_time time,
  work_start_time time NOT NULL,
  work_end_time time NOT NULL,
  buffer_min integer NOT NULL,
  default_estimate_min integer NOT NULL,
  day_start_hour integer NOT NULL CHECK (day_start_hour BETWEEN 0 AND 12),
  now_only_enabled boolean NOT NULL,
  -- No foreign key: the project may be purged while a device is offline.
  default_project_id uuid,
  week_start integer NOT NULL CHECK (week_start BETWEEN 0 AND 6),
  date_order text NOT NULL CHECK (date_order IN ('dmy', 'mdy')),
  clock_format text NOT NULL CHECK (clock_format IN ('system', '12h', '24h')),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL CHECK (plan IN ('trial', 'monthly', 'yearly', 'lifetime', 'none')),
  active_until timestamptz,
  source text NOT NULL
);

CREATE TABLE purchases (
  source text NOT NULL,
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (source, purchase_id)
);
CREATE INDEX ON purchases (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A JWE under CREDENTIAL_KEY. Apple requires its revocation when the account is deleted.
  encrypted_refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- The merge timestamp of this device's latest accepted mutation.
  last_write_at timestamptz
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON devices (user_id);

CREATE TABLE integrations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  provider text NOT NULL CHECK (provider IN ('gcal', 'notion')),
  status text NOT NULL CHECK (status IN ('connected', 'expired', 'error')),
  external_target text NOT NULL DEFAULT '',
  -- The token or feed address, as a JWE under CREDENTIAL_KEY.
  encrypted_credential text NOT NULL,
  last_sync_at timestamptz
);
CREATE INDEX ON integrations (user_id);

CREATE UNLOGGED TABLE rate_limits (
  key_hash bytea NOT NULL,
  limit_name text NOT NULL,
  hit_count integer NOT NULL,
  resets_at timestamptz NOT NULL,
  PRIMARY KEY (key_hash, limit_name)
);

-- Projects and tasks

CREATE TABLE projects (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  colour text NOT NULL CHECK (colour ~* '^#[0-9a-f]{6}$'),
  kind text NOT NULL CHECK (kind IN ('personal', 'work', 'other')),
  archived boolean NOT NULL,
  -- Live tasks, maintained by triggers so that the account limit is checked without a scan.
  task_count integer NOT NULL DEFAULT 0,
  deleted_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);
CREATE INDEX ON projects (owner_id);
CREATE INDEX ON projects (deleted_at) WHERE deleted;

CREATE TABLE project_members (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (project_id, user_id)
);
CREATE INDEX ON project_members (user_id);

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  email text NOT NULL CHECK (email = lower(email)),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'revoked')),
  -- The account that answered through the link can have an address other than email.
  closed_by_id uuid REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON invites (email, project_id) WHERE status = 'pending';
CREATE INDEX ON invites (project_id);
CREATE INDEX ON invites (inviter_id);
CREATE INDEX ON invites (closed_by_id);

CREATE TABLE recurrences (
  id uuid PRIMARY KEY,
  rule text NOT NULL
    CHECK (rule IN ('daily', 'weekdays', 'weekly', 'monthly', 'yearly', 'custom')),
  "interval" integer NOT NULL CHECK ("interval" >= 1),
  by_weekday integer[] NOT NULL,
  by_month_day integer CHECK (by_month_day BETWEEN 1 AND 31),
  by_month_days integer[] NOT NULL,
  by_set_positions integer[] NOT NULL,
  "time" time,
  start_date date NOT NULL,
  until timestamptz,
  time_zone text NOT NULL,
  from_completion boolean NOT NULL,
  source_text text NOT NULL,
  -- When the purge job first found no task that references the row.
  unused_since timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);

CREATE TABLE tasks (
  id uuid PRIMARY KEY,
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  creator_id uuid REFERENCES users ON DELETE SET NULL,
  assignee_id uuid REFERENCES users ON DELETE SET NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
  notes text NOT NULL CHECK (char_length(notes) <= 20000),
  status text NOT NULL CHECK (status IN ('todo', 'doing', 'done')),
  completed_at timestamptz,
  completed_by_id uuid REFERENCES users ON DELETE SET NULL,
  priority integer NOT NULL CHECK (priority BETWEEN 0 AND 3),
  tags text[] NOT NULL,
  estimate_min integer CHECK (estimate_min > 0),
  "order" double precision NOT NULL,
  due_at timestamptz,
  due_date date CHECK (due_date IS NULL OR due_at IS NULL),
  planned_date date,
  scheduled_start timestamptz,
  block_min integer,
  is_auto_scheduled boolean NOT NULL,
  defer_count integer NOT NULL,
  recurrence_id uuid REFERENCES recurrences,
  series_id uuid,
  occurrence_date date,
  -- No foreign key: an instance outlives its purged predecessor.
  predecessor_id uuid,
  skipped_dates text[] NOT NULL,
  is_habit boolean NOT NULL,
  external_id text,
  deleted_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
) WITH (fillfactor = 90);
CREATE INDEX ON tasks (project_id);
CREATE INDEX ON tasks (creator_id);
CREATE INDEX ON tasks (assignee_id) WHERE assignee_id IS NOT NULL;
CREATE INDEX ON tasks (completed_by_id) WHERE completed_by_id IS NOT NULL;
CREATE INDEX ON tasks (recurrence_id, project_id) WHERE recurrence_id IS NOT NULL;
CREATE INDEX ON tasks (deleted_at) WHERE deleted;

CREATE FUNCTION count_inserted_or_deleted_tasks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE projects
  SET task_count = task_count + CASE TG_OP WHEN 'INSERT' THEN row_count ELSE -row_count END
  FROM (
    SELECT project_id, count(*) AS row_count FROM changed_tasks WHERE NOT deleted GROUP BY 1
  ) AS counts
  WHERE id = counts.project_id;
  RETURN NULL;
END $$;

CREATE FUNCTION count_updated_task() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE projects SET task_count = task_count - 1 WHERE id = OLD.project_id AND NOT OLD.deleted;
  UPDATE projects SET task_count = task_count + 1 WHERE id = NEW.project_id AND NOT NEW.deleted;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON tasks REFERENCING NEW TABLE AS changed_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_or_deleted_tasks();
CREATE TRIGGER count_deleted AFTER DELETE ON tasks REFERENCING OLD TABLE AS changed_tasks
  FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_or_deleted_tasks();
CREATE TRIGGER count_updated AFTER UPDATE ON tasks
  FOR EACH ROW WHEN (OLD.deleted <> NEW.deleted OR OLD.project_id <> NEW.project_id)
  EXECUTE FUNCTION count_updated_task();

CREATE TABLE subtasks (
  id uuid PRIMARY KEY,
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
  done boolean NOT NULL,
  position integer NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);
CREATE INDEX ON subtasks (task_id);
CREATE INDEX ON subtasks (id) WHERE deleted;

CREATE TABLE reminders (
  id uuid PRIMARY KEY,
  task_id uuid NOT NULL REFERENCES tasks ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('time', 'location')),
  sent boolean NOT NULL,
  fire_at timestamptz,
  offset_min integer CHECK (offset_min >= 0),
  follow_up_enabled boolean NOT NULL,
  snoozed_until timestamptz,
  handled_at timestamptz,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  radius_m integer NOT NULL CHECK (radius_m BETWEEN 100 AND 1000),
  trigger text CHECK (trigger IN ('arrive', 'leave')),
  place_name text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);
CREATE INDEX ON reminders (task_id);
CREATE INDEX ON reminders (user_id);
CREATE INDEX ON reminders (fire_at) WHERE type = 'time' AND NOT sent AND NOT deleted;
CREATE INDEX ON reminders (id) WHERE deleted;

-- Per-user rows

CREATE TABLE focus_sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: focus history outlives a purged task.
  task_id uuid,
  kind text NOT NULL CHECK (kind IN ('work', 'short', 'long')),
  planned_sec integer NOT NULL CHECK (planned_sec > 0),
  actual_sec integer NOT NULL CHECK (actual_sec >= 0),
  overtime_sec integer NOT NULL CHECK (overtime_sec >= 0),
  started_at timestamptz NOT NULL,
  ended_at timestamptz,
  paused_at timestamptz,
  paused_sec integer NOT NULL CHECK (paused_sec >= 0),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL,
  -- A partial unique index in its deferrable form: one write can end a session and start another.
  CONSTRAINT one_running_work_session EXCLUDE (user_id WITH =)
    WHERE (kind = 'work' AND ended_at IS NULL AND NOT deleted) DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON focus_sessions (user_id);
CREATE INDEX ON focus_sessions (id) WHERE deleted;

CREATE TABLE templates (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  items text[] NOT NULL,
  built_in boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);
CREATE INDEX ON templates (owner_id);

CREATE TABLE saved_places (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);
CREATE INDEX ON saved_places (user_id);

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('assignment', 'invite', 'reminder', 'notesConflict')),
  title text NOT NULL,
  body text NOT NULL,
  is_read boolean NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  -- No foreign keys: an entry outlives the task or invite that it reports.
  task_id uuid,
  invite_id uuid,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  merge_state jsonb NOT NULL
);
CREATE INDEX ON notifications (user_id);
CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX ON notifications (id) WHERE deleted;

-- Sync

CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  restored_at timestamptz
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- Separate from users, because a write locks these rows last.
CREATE TABLE sync_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL DEFAULT 0
);

CREATE TABLE sync_index (
  user_id uuid NOT NULL REFERENCES sync_counters ON DELETE CASCADE,
  entity text COLLATE "C" NOT NULL,
  entity_id uuid NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, entity_id, entity)
);
CREATE INDEX ON sync_index (user_id, version, entity_id, entity);

CREATE TABLE mutation_results (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  status integer NOT NULL,
  error json,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, mutation_id)
);
CREATE INDEX ON mutation_results (created_at);
