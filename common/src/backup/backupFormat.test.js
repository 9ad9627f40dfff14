import fc from 'fast-check';

import { BackupError } from './BackupError.js';
import { BACKUP_VERSION, parseBackup, serializeBackup } from './backupFormat.js';
import { deriveRecordId } from './deriveRecordId.js';

const LIST = {
  id: '11111111-1111-4111-8111-111111111111',
  name: 'Groceries',
  type: 'shopping',
  budgetMinor: 5000,
  currency: 'USD',
  sortOrder: 0,
  categoryOrder: null,
  createdAt: 1000,
  isJoined: false,
  updatedAt: 1000,
  timestamps: { name: 1000 },
};

const ITEM = {
  id: '22222222-2222-4222-8222-222222222222',
  listId: LIST.id,
  name: 'Milk',
  quantity: 2,
  unit: null,
  unitPriceMinor: 120,
  priceBasis: 'unit',
  priceUnit: null,
  priceCurrency: 'USD',
  categoryId: 'dairy',
  categoryLabel: null,
  categoryIcon: null,
  note: null,
  checkedAt: null,
  source: 'manual',
  createdAt: 1000,
  updatedAt: 1000,
  timestamps: { name: 1000 },
};

const CONTENT = {
  exportedAt: 2000,
  accountId: null,
  lists: [LIST],
  items: [ITEM],
  purchases: [],
  categories: [],
};

const TEXT = await serializeBackup(CONTENT);

function replaceProperties(properties) {
  return JSON.stringify({ ...JSON.parse(TEXT), ...properties });
}

async function getOutcome(text) {
  try {
    await parseBackup(text);
    return 'accepted';
  } catch (error) {
    if (error instanceof BackupError) {
      return error.code;
    }
    throw error;
  }
}

test.each([
  ['as exported', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['reformatted with CRLF', JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll('\n', '\r\n')],
])('a backup %s is read', async (_, text) => {
  expect(await parseBackup(text)).toMatchObject(CONTENT);
});

test('a field that the file lacks has its default, at a timestamp that any edit supersedes', async () => {
  const text = replaceProperties({ items: [{ ...ITEM, source: undefined, note: undefined }] });

  const { items } = await parseBackup(text);

  expect(items).toMatchObject([
    { source: 'manual', note: null, timestamps: { name: 1000, source: 0, note: 0 } },
  ]);
});

test('the file omits the timestamps that equal updatedAt', async () => {
  const timestamps = { label: 2000, icon: 1000, createdAt: 2000 };
  const category = { id: LIST.id, label: 'Gifts', icon: '🎁', createdAt: 1000, updatedAt: 2000 };

  const text = await serializeBackup({ ...CONTENT, categories: [{ ...category, timestamps }] });

  expect(JSON.parse(text).categories[0].timestamps).toEqual({ icon: 1000 });
});

test.each([
  ['an empty file', '', 'foreign_backup'],
  ['a CSV file', 'name,quantity\nMilk,2', 'foreign_backup'],
  ["another app's JSON", '{"version":1,"lists":[]}', 'foreign_backup'],
  ['JSON null', 'null', 'foreign_backup'],
  [
    'a newer version',
    replaceProperties({ version: BACKUP_VERSION + 1, lists: 'changed' }),
    'newer_backup',
  ],
  ['a truncated file', TEXT.slice(0, -20), 'damaged_backup'],
  ['a missing version', replaceProperties({ version: undefined }), 'damaged_backup'],
  [
    'an invalid quantity',
    replaceProperties({ items: [{ ...ITEM, quantity: 0 }] }),
    'damaged_backup',
  ],
  [
    'a missing name',
    replaceProperties({ items: [{ ...ITEM, name: undefined }] }),
    'damaged_backup',
  ],
  [
    'a part of a field group',
    replaceProperties({ items: [{ ...ITEM, unit: undefined }] }),
    'damaged_backup',
  ],
  ['a missing collection', replaceProperties({ purchases: undefined }), 'damaged_backup'],
  ['a repeated id', replaceProperties({ items: [ITEM, ITEM] }), 'damaged_backup'],
  ['an item without its list', replaceProperties({ lists: [] }), 'damaged_backup'],
  ['a file over 200 MB', ' '.repeat(200 * 1024 * 1024 + 1), 'backup_too_large'],
])('%s is rejected with its cause', async (_, text, code) => {
  expect(await getOutcome(text)).toBe(code);
});

describe('the parser throws nothing but BackupError', () => {
  const OUTCOMES = ['accepted', 'damaged_backup', 'foreign_backup', 'newer_backup'];

  function assertKnownOutcome(textArbitrary) {
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      expect(OUTCOMES).toContain(await getOutcome(text));
    });
    return fc.assert(property, { seed: 7, numRuns: 300 });
  }

  test('for a backup with overwritten characters', async () => {
    const edit = fc.tuple(fc.nat(TEXT.length), fc.nat(8), fc.string({ unit: 'binary' }));

    await assertKnownOutcome(
      edit.map(([index, length, text]) => TEXT.slice(0, index) + text + TEXT.slice(index + length)),
    );
  });

  test('for any value of a top-level property', async () => {
    const edit = fc.tuple(fc.constantFrom(...Object.keys(JSON.parse(TEXT))), fc.jsonValue());

    await assertKnownOutcome(edit.map(([key, value]) => replaceProperties({ [key]: value })));
  });

  test('for any value of an item field', async () => {
    const edit = fc.tuple(fc.constantFrom(...Object.keys(ITEM)), fc.jsonValue());

    await assertKnownOutcome(
      edit.map(([key, value]) => replaceProperties({ items: [{ ...ITEM, [key]: value }] })),
    );
  });
});

test('derived ids stay the same across app versions', () => {
  expect(deriveRecordId(LIST.id, 'deleted')).toBe('e8fbdd9d-6a8c-5399-9914-9288a6fb9330');
});
