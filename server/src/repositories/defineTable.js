import get from 'lodash/get.js';
import set from 'lodash/set.js';
import snakeCase from 'lodash/snakeCase.js';

/**
 * Maps an entity to a table. The column of a field is its path in snake case:
 * `snapshot.templateId` is stored in `snapshot_template_id`. NULL is read as null for
 * nullableFields, and as an absent field for the others.
 */
export function defineTable(name, { fields, nullableFields = [] }) {
  const columns = [...fields, ...nullableFields].map((field) => ({
    name: snakeCase(field),
    path: field.split('.'),
    isNullable: nullableFields.includes(field),
  }));
  const columnNames = columns.map((column) => column.name);

  function convertToRow(entity) {
    const row = {};
    for (const column of columns) row[column.name] = get(entity, column.path);
    return row;
  }

  return {
    name,
    columnList: columnNames.join(', '),
    /** The SET list of ON CONFLICT DO UPDATE. */
    assignmentList: columnNames.map((column) => `${column} = excluded.${column}`).join(', '),

    /** Returns entities as one query parameter for json_populate_recordset. */
    serializeRows(entities) {
      return JSON.stringify(entities.map(convertToRow));
    },

    parseRow(row) {
      const entity = {};
      for (const column of columns) {
        const value = row[column.name];
        if (value !== null || column.isNullable) set(entity, column.path, value);
      }
      return entity;
    },
  };
}
