import { z } from 'zod';

import { ITEM_DEFINITION } from '../records/definitions/itemDefinition.js';

const DUE_FIELD =
  /^due (\d{4}-\d\d-\d\d)(?: (\d\d:\d\d))?(?:, every (?:(\d+) )?(day|week|month|year)s?(?: on day (\d+))?)?$/;

const { dueDate, dueTime, repeat, repeatDay } = ITEM_DEFINITION.inputSchema.shape;
const dueSchema = z.object({ dueDate, dueTime, repeat, repeatDay }).partial();

/** Returns "due 2027-02-28 19:00, every 2 months on day 31", which reads alike in every locale. */
export function formatDueField(item) {
  const date = ['due', item.dueDate, item.dueTime].filter(Boolean).join(' ');
  if (!item.repeat) {
    return date;
  }
  const { unit, interval } = item.repeat;
  const period = interval === 1 ? unit : `${interval} ${unit}s`;
  return `${date}, every ${period}${item.repeatDay ? ` on day ${item.repeatDay}` : ''}`;
}

/** Returns the fields in a text from `formatDueField`, or null for any other text. */
export function parseDueField(field) {
  const [, date, time, interval = 1, unit, day] = DUE_FIELD.exec(field) ?? [];
  if (!date) {
    return null;
  }
  const result = dueSchema.safeParse({
    dueDate: date,
    ...(time && { dueTime: time }),
    ...(unit && { repeat: { unit, interval: Number(interval) } }),
    ...(day && { repeatDay: Number(day) }),
  });
  return result.data ?? null;
}
