import { defineBatchedLookup } from '../clients/batchedLookup.js';

/** Returns `{ revision }`, which every committed write to a catalogue table replaces. */
export const findCatalogueRevision = defineBatchedLookup(
  {},
  "SELECT string_agg(id::text, ',' ORDER BY id) AS revision FROM catalogue_revisions",
);
