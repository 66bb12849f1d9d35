import { ENTITIES, ENTITY_NAMES, type EntityName, type Row } from '@nowlane/core';

type TableDefinition<E extends EntityName> = {
  name: string;
  /** Columns besides the base fields and the fields of the entity's schema. */
  serverFields?: (keyof Row<E> & string)[];
  /** SQL expressions for the fields that other tables store. */
  joinedFields?: Partial<Record<keyof Row<E>, string>>;
};

const TABLE_DEFINITIONS: { [E in EntityName]: TableDefinition<E> } = {
  user: { name: 'users', serverFields: ['email', 'trialEndsAt'] },
  settings: { name: 'settings' },
  project: {
    name: 'projects',
    serverFields: ['ownerId', 'deletedAt'],
    joinedFields: {
      memberIds: `ARRAY(
        SELECT user_id FROM project_members WHERE project_id = projects.id ORDER BY join_order)`,
      members: `to_json(ARRAY(
        SELECT (SELECT json_build_object('id', id, 'displayName', display_name, 'email', email)
                FROM users WHERE id = user_id)
        FROM project_members WHERE project_id = projects.id ORDER BY join_order))`,
    },
  },
  recurrence: { name: 'recurrences' },
  task: { name: 'tasks', serverFields: ['creatorId', 'completedById', 'deletedAt'] },
  subtask: { name: 'subtasks' },
  reminder: { name: 'reminders', serverFields: ['userId'] },
  focusSession: { name: 'focus_sessions', serverFields: ['userId'] },
  template: { name: 'templates', serverFields: ['ownerId', 'builtIn'] },
  savedPlace: { name: 'saved_places', serverFields: ['userId'] },
  notification: {
    name: 'notifications',
    serverFields: ['userId', 'kind', 'title', 'body', 'actorId', 'taskId', 'inviteId'],
  },
};

const BASE_FIELDS = ['id', 'createdAt', 'updatedAt', 'deleted'];

export type Table = {
  name: string;
  columns: { field: string; column: string }[];
  /** Selects every field of the row under its model name, and `mergeState`. */
  selectSql: string;
  /** `$1` is a JSON array of records keyed by column name. */
  insertSql: string;
  /** `$1` is as in `insertSql`, and `$2` holds the ids, which gives the planner an index path. */
  updateSql: string;
};

function toSnakeCase(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildTable(entity: EntityName): Table {
  const { name, serverFields = [], joinedFields = {} } = TABLE_DEFINITIONS[entity];
  const fields = [...BASE_FIELDS, ...Object.keys(ENTITIES[entity].schema.shape), ...serverFields];
  const columns = [...new Set(fields)].map((field) => ({ field, column: toSnakeCase(field) }));
  const selections = [
    ...columns.map(({ field, column }) => `"${column}" AS "${field}"`),
    ...Object.entries(joinedFields).map(([field, sql]) => `${sql} AS "${field}"`),
  ];
  const identifiers = [...columns.map(({ column }) => `"${column}"`), 'merge_state'];
  const assignments = identifiers
    .filter((identifier) => identifier !== '"id"')
    .map((identifier) => `${identifier} = input.${identifier}`);
  const inputSql = `json_populate_recordset(NULL::${name}, $1) AS input`;

  return {
    name,
    columns,
    selectSql: `SELECT ${selections.join()}, merge_state AS "mergeState" FROM ${name}`,
    insertSql: `INSERT INTO ${name} (${identifiers.join()})
      SELECT ${identifiers.join()} FROM ${inputSql}`,
    updateSql: `UPDATE ${name} SET ${assignments.join()} FROM ${inputSql}
      WHERE ${name}.id = input.id AND ${name}.id = ANY($2)`,
  };
}

export const TABLES = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, buildTable(entity)]),
) as Record<EntityName, Table>;
