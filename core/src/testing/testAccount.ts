import {
  buildCreate,
  deriveId,
  ENTITIES,
  type Change,
  type CreateFields,
  type EntityName,
  type Row,
  type SettingsFields,
  type Task,
  type UpdateFields,
} from '../model';
import {
  applyChanges,
  createAccountContext,
  EMPTY_ROWS,
  getRow,
  invertChanges,
  prepareChanges,
  type Action,
  type ActionContext,
  type Rows,
} from '../rows';
import { fromLocalDateTime } from '../time';

const PARTIAL_SCHEMAS = new Map(
  Object.entries(ENTITIES).map(([entity, { schema }]) => [entity, schema.partial().strict()]),
);

export type TestAccountOptions = {
  /** Wall-clock time in `timeZone`, as `YYYY-MM-DDTHH:mm`. The default is a Monday. */
  now?: string;
  timeZone?: string;
  settings?: Partial<SettingsFields>;
};

/** An in-memory account with a fixed clock, deterministic ids and the two initial projects. */
export class TestAccount {
  readonly userId = deriveId('test user');
  readonly personalProjectId = deriveId('test project', 'Personal');
  readonly workProjectId = deriveId('test project', 'Work');
  rows: Rows = EMPTY_ROWS;
  now = new Date(0);
  private idCount = 0;
  private readonly undoStack: Change[][] = [];

  constructor({ now = '2027-01-11T08:00', timeZone = 'UTC', settings }: TestAccountOptions = {}) {
    this.commit(() => [
      buildCreate('user', this.userId, { displayName: 'Test User', timezone: timeZone }),
      buildCreate('settings', this.userId, {
        defaultProjectId: this.personalProjectId,
        ...settings,
      }),
      buildCreate('project', this.personalProjectId, { name: 'Personal', kind: 'personal' }),
      buildCreate('project', this.workProjectId, { name: 'Work', kind: 'work' }),
    ]);
    this.setTime(now);
  }

  get context(): ActionContext {
    return {
      ...createAccountContext(this.rows, this.userId, this.now),
      createId: () => deriveId('test row', String(++this.idCount)),
    };
  }

  /** @param localDateTime Wall-clock time in the account's zone, as `YYYY-MM-DDTHH:mm`. */
  setTime(localDateTime: string): void {
    this.now = new Date(
      fromLocalDateTime(localDateTime.slice(0, 10), localDateTime.slice(11), this.context.timeZone),
    );
  }

  /** Validates and applies the changes of `action`, as the app's store does. */
  commit(action: Action): Change[] {
    const origin = { userId: this.userId, updatedAt: this.now.toISOString() };
    const changes = prepareChanges(this.rows, action(this.context), origin);
    for (const { entity, fields } of changes) PARTIAL_SCHEMAS.get(entity)?.parse(fields);
    this.undoStack.push(invertChanges(this.rows, changes));
    this.rows = applyChanges(this.rows, changes, origin);
    return changes;
  }

  undoLastCommit(): void {
    this.commit(() => this.undoStack.pop() ?? []);
    this.undoStack.pop();
  }

  addRow<E extends EntityName>(entity: E, fields: CreateFields<E>): Row<E> {
    const id = this.context.createId();
    this.commit(() => [buildCreate(entity, id, fields)]);
    return this.getRow(entity, id);
  }

  addTask(fields: UpdateFields<'task'> = {}): Task {
    return this.addRow('task', {
      projectId: this.personalProjectId,
      title: 'Task',
      order: this.idCount,
      ...fields,
    });
  }

  getRow<E extends EntityName>(entity: E, id: string): Row<E> {
    const row = getRow(this.rows, entity, id);
    if (!row) throw new Error(`No ${entity} row has id ${id}`);
    return row;
  }
}
