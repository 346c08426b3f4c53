CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text NOT NULL UNIQUE CHECK (char_length(slug) BETWEEN 1 AND 50),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  label_footer text CHECK (char_length(label_footer) BETWEEN 1 AND 100),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  email text NOT NULL UNIQUE CHECK (char_length(email) BETWEEN 1 AND 254 AND email = lower(email)),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 200),
  role text NOT NULL DEFAULT 'staff' CHECK (role IN ('staff', 'admin')),
  department text CHECK (char_length(department) BETWEEN 1 AND 200),
  active boolean NOT NULL DEFAULT true,
  password_hash text NOT NULL,
  last_sign_in_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX users_org_id_idx ON users (org_id);
