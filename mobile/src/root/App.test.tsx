import { randomUUID } from 'node:crypto';
import { buildCreate, createTask, getRunningSession, listRows } from '@nowlane/core';
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { entrySource } from '../../jest/mocks/externalEntries';
import { runUntilIdle, TestPhone } from '../../jest/testPhone';
import { navigationRef } from '../config/navigationRef';
import { SETTINGS_PAGES } from '../features/settings/settingsPages';
import { t } from '../i18n';
import '../navigation/deferredScreens';
import { App } from './App';

const TASK_ID = randomUUID();
const PROJECT_ID = randomUUID();

/** The route, the path of its link, and a text that the screen shows. */
const ROUTES = [
  ['Today', '', 'Later today'],
  ['Views', 'views', 'Board'],
  ['Calendar', 'calendar', /^January/],
  ['More', 'more', 'Habits'],
  ['TaskDetail', `task/${TASK_ID}`, 'Buy bulbs'],
  ['Focus', `focus/${TASK_ID}`, 'Ready when you are'],
  ['Reminders', 'reminders', 'Reminders'],
  ['PlanDay', 'plan', t('planning.choose.title.today')],
  ['WrapUp', 'wrap-up', t('planning.wrapUp.heading')],
  ['Search', 'search', /Search/],
  ['Projects', 'more/projects', 'Garden'],
  ['ProjectDetail', `project/${PROJECT_ID}`, 'Plant tulips'],
  ['RecentlyDeleted', 'more/deleted', 'Recently deleted'],
  ['Templates', 'more/templates', 'Grocery run'],
  ['Habits', 'more/habits', 'Habits'],
  ['Insights', 'more/insights', 'Complete a task to see insights'],
  ['Integrations', 'more/integrations', 'Integrations'],
  ['ImportExport', 'more/data', 'Import and export'],
  ['Invitation', 'invitation/token', t('sharing.joinTitle')],
  ['Paywall', 'pro', 'Nowlane Pro'],
  ['Settings', 'settings', /Tracking tasks there is coming later/],
  ...SETTINGS_PAGES.map(({ name }) => [
    'SettingsPage',
    `settings/${name}`,
    t(`settings.pages.${name}.title`),
  ]),
];

/** The path of a screen, a button on it, and the sheet that the button opens. */
const SHEETS = [
  ['', 'Add task', 'Quick add'],
  ['quick-add', 'Due date', 'Due date'],
  ['quick-add', 'Priority', 'Priority'],
  [`task/${TASK_ID}`, /^Due /, 'Due date'],
  [`task/${TASK_ID}`, 'Plan', 'When will you do it?'],
  [`task/${TASK_ID}`, 'Estimate', 'Estimate'],
  [`task/${TASK_ID}`, 'Repeat', 'Repeat'],
  [`task/${TASK_ID}`, /^Remind/, 'Reminders'],
  [`task/${TASK_ID}`, 'Project: Garden', 'Project'],
  [`task/${TASK_ID}`, 'Tags', 'Tags'],
  [`project/${PROJECT_ID}`, /^Invite/, /^Invite/],
  ['more/projects', 'New project', 'New project'],
  ['more/templates', /Grocery run/, 'Grocery run'],
  ['settings', /Delete account/, /Delete/],
];

// The preset's mock of `View` lacks this method of the real one.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 390, height: 844 });

let phone;

/** A string outside `Text` is an error on a phone, although the test renderer accepts it. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return /Text/.test(node.type) ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

async function renderApp() {
  render(<App services={phone.services} accountManager={phone.accountManager} />);
  await runUntilIdle();
}

function openLink(path) {
  return runUntilIdle(() => entrySource.openUrl(`nowlane://${path}`));
}

function pressFirstButton(name) {
  const [button] = screen.getAllByRole('button', { name });
  return runUntilIdle(() => fireEvent.press(button));
}

function getTopSheet() {
  return screen.UNSAFE_queryAllByType(Modal).at(-1);
}

function getQuickAddField() {
  return screen.getByLabelText('Task');
}

beforeEach(async () => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  phone = await TestPhone.signIn();
  await phone.commitAction(() => [buildCreate('project', PROJECT_ID, { name: 'Garden' })]);
  await phone.commitAction((context) => [
    ...createTask(context, {
      id: TASK_ID,
      projectId: PROJECT_ID,
      title: 'Plant tulips',
      notes: 'See https://example.com/tulips',
      dueDate: context.today,
    }),
    buildCreate('subtask', randomUUID(), { taskId: TASK_ID, title: 'Buy bulbs' }),
    ...createTask(context, { title: 'Call the dentist', dueDate: context.today, dueTime: '15:30' }),
  ]);
});

afterEach(async () => {
  await phone.terminateApp();
  const messages = [console.error, console.warn].flatMap((spy) => spy.mock.calls.splice(0));
  expect(messages).toEqual([]);
});

describe('screens', () => {
  beforeEach(renderApp);
  afterEach(() => expect(listStringsOutsideText(screen.toJSON())).toEqual([]));

  test('ROUTES lists every registered route', () => {
    const { routeNames, routes } = navigationRef.getRootState();
    expect(new Set(['Tabs', ...ROUTES.map(([name]) => name)])).toEqual(
      new Set([...routeNames, ...routes[0].state.routeNames]),
    );
  });

  test.each(ROUTES)('a link opens %s and changes no row', async (name, path, text) => {
    const { rows } = phone.account.getContext();
    await openLink(path);
    expect(navigationRef.getCurrentRoute().name).toBe(name);
    expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
    expect(phone.account.getContext().rows).toEqual(rows);
  });

  test.each(['Board', 'Project'])('Views shows its %s view', async (name) => {
    await openLink('views');
    await runUntilIdle(() => fireEvent.press(screen.getAllByText(name)[0]));
    expect(screen.getAllByText(name === 'Board' ? /^To do/ : /^Garden/)[0]).toBeOnTheScreen();
  });

  test('Calendar shows a timed task once its grid is measured', async () => {
    await openLink('calendar');
    const grid = screen.getByTestId('time-grid');
    await runUntilIdle(() => fireEvent(grid, 'contentSizeChange', 390, 1_500));
    expect(within(grid).getByLabelText(/^Call the dentist/)).toBeOnTheScreen();
  });

  test('Focus runs the timer', async () => {
    await openLink(`focus/${TASK_ID}`);
    await pressFirstButton('Start focus');
    await runUntilIdle(undefined, 2_000);
    expect(getRunningSession(phone.account.getContext().rows).taskId).toBe(TASK_ID);
    expect(screen.getByText('24:58')).toBeOnTheScreen();
  });

  test.each(SHEETS.map(([path, buttonName, title]) => ({ path, buttonName, title })))(
    'the sheet $title opens, and the back button closes it before the screen',
    async ({ path, buttonName, title }) => {
      await openLink(path);
      const route = navigationRef.getCurrentRoute();
      const parentTitle = getTopSheet()?.props['aria-label'];
      await pressFirstButton(buttonName);
      expect(getTopSheet().props['aria-label']).toMatch(title);

      await runUntilIdle(() => fireEvent(getTopSheet(), 'requestClose'));
      expect(getTopSheet()?.props['aria-label']).toBe(parentTitle);
      expect(navigationRef.getCurrentRoute()).toEqual(route);
    },
  );
});

describe('entries from outside the app', () => {
  async function coldStartApp(launchState) {
    await phone.terminateApp();
    Object.assign(entrySource, launchState);
    await phone.launchApp();
    await renderApp();
  }

  function signOut() {
    return runUntilIdle(() => phone.accountManager.signOut('nothing'));
  }

  test('a link opens its screen at a cold start, above Today', async () => {
    await coldStartApp({ url: `nowlane://task/${TASK_ID}` });
    expect(navigationRef.getCurrentRoute().params).toEqual({ taskId: TASK_ID });
    await runUntilIdle(() => navigationRef.goBack());
    expect(navigationRef.getCurrentRoute().name).toBe('Today');
  });

  test('a quick-add link fills in the sheet at a cold start, and saves only after a tap', async () => {
    await coldStartApp({ url: 'nowlane://quick-add?text=Buy%20milk' });
    expect(getQuickAddField()).toHaveTextContent('Buy milk');
    expect(listRows(phone.account.getContext().rows, 'task')).toHaveLength(2);
    await pressFirstButton('Save');
    expect(listRows(phone.account.getContext().rows, 'task')).toHaveLength(3);
  });

  test('a link that arrives on the Sign in screen opens after sign-in, once', async () => {
    await renderApp();
    await signOut();
    await openLink('invitation/token');
    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
    await phone.signInAgain();
    expect(navigationRef.getCurrentRoute().name).toBe('Invitation');

    await signOut();
    await phone.signInAgain();
    expect(navigationRef.getCurrentRoute().name).toBe('Today');
  });

  test('a link opens when the app becomes active without a url event', async () => {
    await renderApp();
    entrySource.url = 'nowlane://plan';
    await phone.setAppState('active');
    expect(navigationRef.getCurrentRoute().name).toBe('PlanDay');
  });

  test('a shared page becomes a title with the link in the notes, also across sign-in', async () => {
    await renderApp();
    await signOut();
    entrySource.sharedPayloads = [
      { shareType: 'url', value: 'https://example.com/bread' },
      { shareType: 'text', value: 'Sourdough recipe' },
    ];
    await phone.setAppState('active');
    await openLink('expo-sharing');
    await phone.signInAgain();
    await pressFirstButton('Save');
    expect(listRows(phone.account.getContext().rows, 'task')).toContainEqual(
      expect.objectContaining({ title: 'Sourdough recipe', notes: 'https://example.com/bread' }),
    );
  });

  // On Android, an app icon action is an ordinary link.
  if (Platform.OS === 'ios') {
    test('an app icon action opens its link at a cold start and while the app runs', async () => {
      await coldStartApp({ launchAction: { params: { url: 'nowlane://focus' } } });
      expect(navigationRef.getCurrentRoute().name).toBe('Focus');
      await runUntilIdle(() =>
        entrySource.emitQuickAction({ params: { url: 'nowlane://quick-add' } }),
      );
      expect(getQuickAddField()).toBeOnTheScreen();
    });
  }
});
