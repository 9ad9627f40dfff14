import { v5 as createNameBasedUuid } from 'uuid';

// Changing this value would make a repeated restore duplicate its records.
const ID_NAMESPACE = '7c1d52b6-3f0e-4a89-9d47-b5e2a6c8f013';

/** Returns the id for a copy of the record `id`. It is the same for the same `salt`. */
export function deriveRecordId(id, salt) {
  return createNameBasedUuid(`${salt}/${id}`, ID_NAMESPACE);
}
