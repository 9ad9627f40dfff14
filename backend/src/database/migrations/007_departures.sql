-- Up Migration

-- Whether the list's owner has dismissed the notice that this guest left. Existing rows get true.
ALTER TABLE scope_removals ADD COLUMN is_acknowledged boolean NOT NULL DEFAULT true;
ALTER TABLE scope_removals ALTER COLUMN is_acknowledged SET DEFAULT false;

CREATE INDEX scope_removals_departures_index ON scope_removals (scope_id)
WHERE reason = 'left' AND NOT is_acknowledged;
