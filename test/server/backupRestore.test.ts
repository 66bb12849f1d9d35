import { readFileSync } from 'node:fs';
import {
  completeTask,
  deleteProject,
  deleteTask,
  listProjects,
  moveTaskToProject,
} from '@nowlane/core';
import { exportJson } from '@nowlane/core/import';
import { getAccountContent, listVisibleTasks, planFileImport } from '@nowlane/core/testing';
import { expect, onTestFinished, test } from 'vitest';
import { createEmail } from '../support/email';
import { openHeadlessAccount } from '../support/headlessAccount';
import { endPlan, setUpServerBackend } from './fixtures';

const BACKUP = readFileSync(
  new URL('../../core/src/import/fixtures/backup-v1.json', import.meta.url),
  'utf8',
);

const getBackend = setUpServerBackend();

async function createAccount() {
  const { servers, clock, signIn } = getBackend();
  const account = await openHeadlessAccount(
    servers[0].url,
    await signIn(createEmail(), 'Europe/London'),
    () => Date.parse(clock.getNow()),
  );
  onTestFinished(account.closeAccount);
  return account;
}

function commitImport(account, backup) {
  return planFileImport(account.getContext(), backup).steps.map((step) => account.commit(step));
}

async function fetchContent(account) {
  await account.requireSync();
  return getAccountContent(account.getContext().rows);
}

function findOpenHabit({ rows }) {
  return listVisibleTasks(rows).find(({ isHabit, status }) => isHabit && status === 'todo');
}

function findSharedProject({ rows }) {
  return listProjects(rows).find(({ name }) => name === 'Garden');
}

/** Returns an account whose series has moved to another project half-way. */
async function createSourceAccount() {
  const account = await createAccount();
  commitImport(account, BACKUP);
  await account.commitAndSync((context) =>
    moveTaskToProject(context, findOpenHabit(context).id, findSharedProject(context).id),
  );
  await account.commitAndSync((context) => completeTask(context, findOpenHabit(context).id));
  return {
    account,
    expected: await fetchContent(account),
    backup: exportJson(account.getContext()),
  };
}

test('restores the same account after deletions', async () => {
  const { account, expected, backup } = await createSourceAccount();
  await account.commitAndSync((context) =>
    listVisibleTasks(context.rows).flatMap(({ id }) => deleteTask(context, id)),
  );
  await account.commitAndSync((context) => deleteProject(context, findSharedProject(context).id));
  commitImport(account, backup);
  expect(await fetchContent(account)).toEqual(expected);
});

test('another account imports a copy, undoes it, repeats it and continues the series', async () => {
  const { account, expected, backup } = await createSourceAccount();
  const other = await createAccount();
  const initialContent = await fetchContent(other);

  const commits = commitImport(other, backup);
  expect(await fetchContent(other)).toEqual(expected);
  for (const { inverseAction } of commits.reverse()) other.commit(inverseAction);
  expect(await fetchContent(other)).toEqual(initialContent);
  commitImport(other, backup);
  expect(await fetchContent(other)).toEqual(expected);

  await other.commitAndSync((context) => completeTask(context, findOpenHabit(context).id));
  expect(
    (await fetchContent(other)).task.filter(({ seriesLength }) => seriesLength === 4),
  ).toHaveLength(4);
  expect(await fetchContent(account)).toEqual(expected);
});

test('a refusal of the Pro rows leaves everything else imported', async () => {
  const account = await createAccount();
  await endPlan({ backend: getBackend(), userId: account.userId });
  commitImport(account, BACKUP);
  await expect(account.requireSync()).rejects.toThrow('PLAN_REQUIRED');
  const { task, focusSession, template } = getAccountContent(account.getContext().rows);
  expect([task.length, focusSession.length, template.length]).toEqual([3, 1, 0]);
});
