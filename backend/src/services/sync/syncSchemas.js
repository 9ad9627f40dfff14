import { LIMITS, PULL_PAGE_SIZE } from '@tallybag/common';
import { z } from 'zod';

const pageSchema = z.object({
  since: z
    .string()
    .regex(/^([^.]+\.\d+)?$/, 'must be empty or the cursor of an earlier pull')
    .default(''),
  limit: z.coerce.number().int().min(1).max(PULL_PAGE_SIZE).default(PULL_PAGE_SIZE),
});

export const pullQuerySchema = pageSchema.extend({ writerId: z.uuid().optional() });

export const pushBodySchema = z.object({
  // Records are validated one by one, so that an invalid record does not fail the others.
  records: z.array(z.unknown()).max(LIMITS.pushRecordCount),
  writerId: z.uuid().optional(),
  socketId: z.uuid().optional(),
  pull: pageSchema.optional(),
});
