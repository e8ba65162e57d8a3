CREATE TABLE app_reviews (
  id uuid PRIMARY KEY,
  -- NULL for a guest. A comment may identify its author, so it is deleted with the account.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL,
  app_version text NOT NULL,
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON app_reviews (user_id);
CREATE INDEX ON app_reviews (at, id);
