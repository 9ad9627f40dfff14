import { z } from 'zod';

import { recordIdSchema } from './fieldSchemas.js';

const COLUMN_TYPES = { string: 'scalar', number: 'scalar', enum: 'scalar', boolean: 'boolean' };

function getColumnType(schema) {
  const valueSchema = schema.type === 'nullable' ? schema.unwrap() : schema;
  return COLUMN_TYPES[valueSchema.type] ?? 'json';
}

function resolveField([name, field]) {
  return {
    name,
    group: name,
    defaultValue: field.schema.type === 'nullable' ? null : undefined,
    columnType: getColumnType(field.schema),
    ...field,
  };
}

function groupFields(fields) {
  const groupNames = new Set(fields.map(({ group }) => group));
  return [...groupNames].map((groupName) => fields.filter(({ group }) => group === groupName));
}

function getNames(fields) {
  return fields.map(({ name }) => name);
}

function createObjectSchema(fields) {
  return z.object(Object.fromEntries(fields.map(({ name, schema }) => [name, schema])));
}

/**
 * Returns `definition` with everything that storage, sync, backup and copying derive from it.
 *
 * A definition has:
 * - `table`: its SQLite table, and its collection in a backup.
 * - `scopeField`: the column that holds the id of its list. Without one, it is private to an account.
 * - `isSharedHistory`: a record that is made while its list, the field `listId`, is shared is in that
 *   list's scope, which the column `sharedListId` then holds. Any other record is private.
 * - `undoneWith`: `{ type, field }`. Undoing the insertion of the record of `type` that `field`
 *   refers to also deletes this one.
 * - `idSchema`: by default a UUID.
 * - `hasDerivedId`: the id follows from the record's values, so a copy keeps it.
 * - `localDefaults`: the columns that stay on the device, with their initial values.
 * - `computedColumns`: for each column that follows from the fields, its function of the record.
 * - `fields`: the synchronized fields, by name.
 *
 * A field has:
 * - `schema`: the zod schema of its stored value, which also decides how its column is encoded.
 * - `group`: a name shared by fields that depend on each other, and so are merged together.
 * - `defaultValue`: its value in a record that lacks it. By default null, if `schema` is nullable.
 * - `isRequiredInGroup`: a pushed record cannot have the rest of its group without it.
 * - `isInternal`: only the repositories set it. A copy of an item starts with its default, unless
 *   it shares a group with a field that the user sets.
 * - `isReference`: it holds the id of another record, or an array of ids.
 * - `isOwnerOnly`: the server ignores a guest's value.
 */
export function defineRecord(definition) {
  const fields = Object.entries(definition.fields).map(resolveField);
  const groups = groupFields(fields);
  const inputGroups = groups.filter((group) => group.some((field) => !field.isInternal));
  const defaultedFields = fields.filter((field) => field.defaultValue !== undefined);

  return {
    scopeField: definition.isSharedHistory ? 'sharedListId' : null,
    isSharedHistory: false,
    undoneWith: null,
    idSchema: recordIdSchema,
    hasDerivedId: false,
    localDefaults: {},
    computedColumns: {},
    ...definition,
    fieldNames: getNames(fields),
    groups: groups.map(getNames),
    defaultValues: Object.fromEntries(
      defaultedFields.map(({ name, defaultValue }) => [name, defaultValue]),
    ),
    valuesSchema: createObjectSchema(fields),
    inputSchema: createObjectSchema(fields.filter((field) => !field.isInternal)),
    copiedFields: getNames(inputGroups.flat()),
    referenceFields: getNames(fields.filter((field) => field.isReference)),
    ownerOnlyFields: getNames(fields.filter((field) => field.isOwnerOnly)),
    booleanFields: getNames(fields.filter((field) => field.columnType === 'boolean')),
    jsonFields: getNames(fields.filter((field) => field.columnType === 'json')),
  };
}
