-- Up Migration

ALTER TABLE accounts
  ADD COLUMN chosen_name text,
  ADD COLUMN display_name text NOT NULL
    GENERATED ALWAYS AS (coalesce(chosen_name, split_part(email, '@', 1))) STORED;
