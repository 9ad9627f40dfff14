import { z } from 'zod';

import { defineRecord } from './defineRecord.js';

const definition = defineRecord({
  table: 'parcels',
  fields: {
    label: { schema: z.string() },
    weight: { schema: z.number().nullable(), group: 'weight' },
    size: { schema: z.enum(['small', 'large']), defaultValue: 'small' },
    scale: { schema: z.guid().nullable(), group: 'weight', isInternal: true },
    isSent: { schema: z.boolean(), defaultValue: false, isInternal: true },
    stops: { schema: z.array(z.string()).nullable() },
    window: { schema: z.object({ start: z.iso.date() }).nullable() },
  },
});

test('a field without a group is a group of its own', () => {
  expect(definition.groups).toEqual([
    ['label'],
    ['weight', 'scale'],
    ['size'],
    ['isSent'],
    ['stops'],
    ['window'],
  ]);
});

test('a nullable field defaults to null', () => {
  expect(definition.defaultValues).toEqual({
    weight: null,
    size: 'small',
    scale: null,
    isSent: false,
    stops: null,
    window: null,
  });
});

test("a column's encoding follows from its schema", () => {
  expect(definition).toMatchObject({ booleanFields: ['isSent'], jsonFields: ['stops', 'window'] });
});

test('input cannot set an internal field', () => {
  const input = definition.inputSchema.partial().parse({ label: 'Books', isSent: true });

  expect(input).toEqual({ label: 'Books' });
});

test('an internal field is copied only with a group that the user sets', () => {
  expect(definition.copiedFields).toEqual(['label', 'weight', 'scale', 'size', 'stops', 'window']);
});
