import { z } from 'zod';

import { LIMITS } from '../../limits.js';
import { defineRecord } from '../defineRecord.js';
import {
  amountMinorSchema,
  currencySchema,
  displayNameSchema,
  recordIdSchema,
  storableTextSchema,
  storeNameSchema,
  timestampSchema,
} from '../fieldSchemas.js';

const optionalAmountSchema = amountMinorSchema.nullable();

export const TRIP_DEFINITION = defineRecord({
  table: 'trips',
  isSharedHistory: true,
  fields: {
    listId: { schema: recordIdSchema, group: 'lines', isReference: true },
    purchaseIds: {
      schema: z.array(recordIdSchema).min(1).max(LIMITS.tripRecordLineCount),
      group: 'lines',
      isReference: true,
    },
    // By the index of `purchaseIds`: how much the removal of that line lowers the total.
    lineTotalsMinor: { schema: z.array(z.int().nonnegative()).max(LIMITS.tripRecordLineCount) },
    // Includes the removed lines. Null if no line had a price and no total was entered.
    totalMinor: { schema: z.int().nonnegative().nullable(), group: 'total' },
    totalSetAt: { schema: timestampSchema, group: 'total' },
    currency: { schema: currencySchema, group: 'total' },
    storeName: { schema: storeNameSchema.nullable() },
    // The parts of the total that a receipt names. Both are included in `totalMinor`.
    addedTaxMinor: { schema: optionalAmountSchema, group: 'receipt' },
    orderDiscountMinor: { schema: optionalAmountSchema, group: 'receipt' },
    receiptFingerprint: {
      schema: storableTextSchema.min(1).max(LIMITS.receiptFingerprintLength).nullable(),
      group: 'receipt',
    },
    // Null unless the list was shared.
    buyerId: { schema: recordIdSchema.nullable(), group: 'buyer' },
    buyerName: { schema: displayNameSchema.nullable(), group: 'buyer' },
  },
});
