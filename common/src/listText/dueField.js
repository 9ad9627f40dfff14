import { itemEntrySchema } from '../records/itemEntrySchema.js';

const DUE_FIELD =
  /^due (\d{4}-\d\d-\d\d)(?: (\d\d:\d\d))?(?:, every (?:(\d+) )?(day|week|month|year)s?(?: on day (\d+))?)?$/;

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
  const due = {
    dueDate: date,
    ...(time && { dueTime: time }),
    ...(unit && { repeat: { unit, interval: Number(interval) } }),
    ...(day && { repeatDay: Number(day) }),
  };
  return itemEntrySchema.safeParse({ name: field, ...due }).success ? due : null;
}
