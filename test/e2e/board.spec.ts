import { buildUpdate, createTask, listOpenTasks, reorderTask, runActions } from '@nowlane/core';
import { buildRule, listTasksByStatus } from '@nowlane/core/testing';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test, type TestUser } from './support/fixtures';
import { dragByMouse, dragByTouch, getCenter } from './support/gestures';
import { createTasks, fetchRows, fetchTask } from './support/taskData';

function getColumn(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

function getCard(page: Page, title: string) {
  return page.getByTestId('board-card').filter({ has: page.getByText(title, { exact: true }) });
}

/** Sorts by position, because a virtualised list recycles its elements. */
function listCardTitles(page: Page, columnName: string) {
  return getColumn(page, columnName)
    .getByTestId('board-card')
    .evaluateAll((cards: HTMLElement[]) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((card) => card.innerText.split('\n')[0]),
    );
}

async function expectCards(page: Page, columnName: string, titles: string[]) {
  await expect.poll(() => listCardTitles(page, columnName)).toEqual(titles);
}

async function fetchOpenTitles(user: TestUser) {
  return listOpenTasks(await fetchRows(user)).map(({ title }) => title);
}

async function showBoard(page: Page) {
  await page.getByRole('tab', { name: 'Board' }).click();
  await page.getByTestId('board-card').first().click({ trial: true });
}

for (const [inputName, drag] of Object.entries({ touch: dragByTouch, mouse: dragByMouse })) {
  test.describe(`by ${inputName}`, () => {
    test('a drop sets the status and the midpoint order', async ({ page, user, openApp }) => {
      await createTasks(user, ['A', 'B', 'C']);
      await openApp(page, user, '/views');
      await showBoard(page);

      const gapY = (await getCard(page, 'C').boundingBox())!.y;
      await drag(
        page,
        await getCenter(getCard(page, 'A')),
        { x: 150, y: gapY + 10 },
        {
          beforeRelease: () =>
            expect
              .poll(async () => Math.round((await getCenter(page.getByTestId('drop-indicator'))).y))
              .toBe(gapY),
        },
      );
      await expectCards(page, 'To do', ['B', 'A', 'C']);
      const midpoint =
        ((await fetchTask(user, 'B')).order + (await fetchTask(user, 'C')).order) / 2;
      await expect.poll(async () => (await fetchTask(user, 'A')).order).toBe(midpoint);

      await drag(page, await getCenter(getCard(page, 'C')), { x: 320, y: 400 });
      await expectCards(page, 'Doing', ['C']);
      await expect.poll(async () => (await fetchTask(user, 'C')).status).toBe('doing');
      await expect(page).toHaveURL('/views');
    });

    test('holding a card at the side scrolls to Done, where a drop advances a recurrence', async ({
      page,
      user,
      openApp,
    }) => {
      const { today, timeZone } = user.getContext();
      await createTasks(user, [
        { title: 'Stretch', recurrence: buildRule({ startDate: today, timeZone }) },
      ]);
      await openApp(page, user, '/views');
      await showBoard(page);

      await drag(
        page,
        await getCenter(getCard(page, 'Stretch')),
        { x: 385, y: 400 },
        {
          beforeRelease: () => expect(getColumn(page, 'Done')).toBeInViewport({ ratio: 0.9 }),
        },
      );
      await expectCards(page, 'Done', ['Stretch']);
      await expectCards(page, 'To do', ['Stretch']);

      await page.getByRole('button', { name: 'Undo' }).click();
      await expectCards(page, 'Done', []);
      await expectCards(page, 'To do', ['Stretch']);
    });

    test('holding a card at the bottom scrolls its column', async ({ page, user, openApp }) => {
      const titles = Array.from({ length: 30 }, (_, index) => `Card ${index + 1}`);
      await createTasks(user, titles);
      await openApp(page, user, '/views');
      await showBoard(page);

      await drag(
        page,
        await getCenter(getCard(page, 'Card 1')),
        { x: 150, y: 760 },
        {
          beforeRelease: () =>
            expect
              .poll(async () => (await getCenter(getCard(page, 'Card 30'))).y)
              .toBeLessThan(720),
        },
      );
      await expect.poll(() => fetchOpenTitles(user)).toEqual([...titles.slice(1), 'Card 1']);
    });
  });
}

test('a swipe scrolls and a tap opens the task, and neither moves a card', async ({
  page,
  user,
  openApp,
}) => {
  await createTasks(user, ['A', 'B']);
  await openApp(page, user, '/views');
  await showBoard(page);

  const { y } = await getCenter(getCard(page, 'A'));
  await dragByTouch(page, { x: 220, y }, { x: 25, y }, { holdMs: 0 });
  await expect(getColumn(page, 'Done')).toBeInViewport();
  await expectCards(page, 'To do', ['A', 'B']);

  await getCard(page, 'B').tap();
  await expect(page).toHaveURL(`/task/${(await fetchTask(user, 'B')).id}`);
});

test('"Move to" changes the column without a drag', async ({ page, user, openApp }) => {
  await createTasks(user, ['A', 'B']);
  await openApp(page, user, '/views');
  await showBoard(page);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Move B' }).click();
  await page
    .getByRole('dialog', { name: 'Move to' })
    .getByRole('button', { name: 'Doing' })
    .click();
  await expectCards(page, 'To do', ['A']);
  await expectCards(page, 'Doing', ['B']);
});

test('a moved card and an appended card keep their order after a restart', async ({
  page,
  user,
  openApp,
}) => {
  await createTasks(user, ['A', 'B', 'C']);
  await openApp(page, user, '/views');
  await showBoard(page);

  await page.getByRole('button', { name: 'Move C' }).click();
  await page.getByRole('button', { name: 'Top' }).click();
  await page.getByRole('button', { name: 'Add to To do' }).click();
  await page.getByRole('textbox', { name: 'Task', exact: true }).fill('D');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(() => fetchOpenTitles(user)).toEqual(['C', 'A', 'B', 'D']);

  await page.reload();
  await expectCards(page, 'To do', ['C', 'A', 'B', 'D']);
});

test('200 insertions after the first card keep their order after a reload and on a second device', async ({
  page,
  user,
  openApp,
  createUser,
  createDevice,
}) => {
  await createTasks(user, ['First', 'Last']);
  await user.commitAndSync(({ rows }) =>
    listOpenTasks(rows).map(({ id }, index) => buildUpdate('task', id, { order: index + 1 })),
  );
  await openApp(page, user, '/views');
  await showBoard(page);

  const titles = Array.from({ length: 200 }, (_, index) => `Card ${index + 1}`);
  for (const title of titles) {
    user.commit((context) => {
      const id = context.createId();
      return runActions(context, [
        (current) => createTask(current, { id, title }),
        (current) => reorderTask(current, id, listTasksByStatus(current.rows, 'todo'), 1),
      ]);
    });
  }
  await user.requireSync();

  const expectedTitles = ['First', ...titles.toReversed(), 'Last'];
  const pulledTasks = listOpenTasks((await createUser(user.email)).getContext().rows);
  expect(pulledTasks.map(({ title }) => title)).toEqual(expectedTitles);
  expect(new Set(pulledTasks.map(({ order }) => order)).size).toBe(202);

  await page.reload();
  const secondPage = await createDevice();
  await openApp(secondPage, user, '/views');
  await showBoard(secondPage);
  for (const devicePage of [page, secondPage]) {
    await expect(devicePage.getByRole('heading', { name: 'To do · 202' })).toBeVisible();
    await expect
      .poll(async () => (await listCardTitles(devicePage, 'To do')).slice(0, 6))
      .toEqual(expectedTitles.slice(0, 6));
  }
});

test('a remembered board is locked after the trial, and the list stays available', async ({
  page,
  user,
  openApp,
}) => {
  await createTasks(user, ['A']);
  await openApp(page, user, '/views');
  await showBoard(page);

  await user.http.post('/dev/expire-plan');
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await expect(page.getByTestId('board-card')).toHaveCount(0);

  await page.getByRole('tab', { name: 'List' }).click();
  await expect(page.getByRole('checkbox', { name: 'Complete A' })).toBeVisible();
});
