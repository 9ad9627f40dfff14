import { amountMinorSchema, RECORD_DEFINITIONS } from '@tallybag/common';

/** What the user or a receipt says about a trip. */
const tripDetailsSchema = RECORD_DEFINITIONS.trip.valuesSchema
  .pick({
    storeName: true,
    addedTaxMinor: true,
    orderDiscountMinor: true,
    receiptFingerprint: true,
  })
  .extend({ totalMinor: amountMinorSchema.nullable() })
  .partial();

/** Returns the valid `details`. A blank store name is no store. */
export function parseTripDetails(details) {
  const storeName = details.storeName?.trim() === '' ? null : details.storeName;
  return tripDetailsSchema.parse({ ...details, storeName });
}
