-- Every write to a catalogue table adds a new random row here, so the set of visible rows
-- identifies the state of the catalogue. Server processes use it to validate cached responses.
CREATE TABLE catalogue_revisions (id uuid PRIMARY KEY DEFAULT gen_random_uuid());

-- With a single counter row, a long import would block every other writer.
CREATE FUNCTION replace_catalogue_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM catalogue_revisions
    WHERE id IN (SELECT id FROM catalogue_revisions FOR UPDATE SKIP LOCKED);
  INSERT INTO catalogue_revisions DEFAULT VALUES;
  RETURN NULL;
END $$;

CREATE TRIGGER replace_catalogue_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON stores
  FOR EACH STATEMENT EXECUTE FUNCTION replace_catalogue_revision();
CREATE TRIGGER replace_catalogue_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON products
  FOR EACH STATEMENT EXECUTE FUNCTION replace_catalogue_revision();
CREATE TRIGGER replace_catalogue_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON product_words
  FOR EACH STATEMENT EXECUTE FUNCTION replace_catalogue_revision();
CREATE TRIGGER replace_catalogue_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON promotions
  FOR EACH STATEMENT EXECUTE FUNCTION replace_catalogue_revision();
CREATE TRIGGER replace_catalogue_revision AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON flyers
  FOR EACH STATEMENT EXECUTE FUNCTION replace_catalogue_revision();
