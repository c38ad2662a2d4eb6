-- Up Migration

CREATE INDEX contributions_speech_idx ON contributions (serial_number) WHERE has_speech;

-- Down Migration

DROP INDEX contributions_speech_idx;
