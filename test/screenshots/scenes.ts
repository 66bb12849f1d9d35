import { DEMO_ACCOUNTS } from '../../dev/demo/demoAccounts';
import type { Scene } from './sceneDriver';
import {
  chooseImportFile,
  disconnectNetwork,
  fillField,
  grantLocation,
  keepLeftOverTasks,
  locateProject,
  locateTask,
  openRowMenu,
  pressKey,
  receiveInvitation,
  searchFor,
  startTimer,
  waitForText,
} from './sceneSteps';

/** The scenes of a group share one page load, so those that leave state behind come last. */
type SceneGroup = {
  /** Defaults to a new account. */
  email?: string;
  isSignedOut?: boolean;
  scenes: Scene[];
};

const PROPOSAL_TITLE = 'Draft the client proposal';
const PROPOSAL = locateTask(PROPOSAL_TITLE);
const HOME = locateProject('Home');
const REMINDER_CHIP = /^(Remind me|Reminders:)/;
const QUICK_ADD_TEXT = 'Review weekly goals every Monday at 8 AM #Work !1 for 20m';

export const SCENE_GROUPS: Record<string, SceneGroup> = {
  'full account': {
    email: DEMO_ACCOUNTS.owner.email,
    scenes: [
      ['today', '/', waitForText('Later today')],
      ['task', PROPOSAL, waitForText('Subtasks')],
      ['quick-add', '/', 'Add task', fillField('Task', QUICK_ADD_TEXT)],
      ['row-menu', '/', openRowMenu('Call the dentist')],
      ['views-list', '/views', 'List'],
      ['views-filter', '/views', /^Tag/],
      ['views-project', '/views', 'Project'],
      ['views-board', '/views', 'Board'],
      ['views-board-move', '/views', 'Board', /^Move /],
      ['calendar-week', '/calendar', 'Week'],
      ['calendar-three-days', '/calendar', '3 days'],
      ['calendar-block', '/calendar', /^Send invoice 0142, /],
      ['calendar-event', '/calendar', /^Lunch.*read-only$/],
      ['calendar-options', '/calendar', 'Calendar options'],
      [
        'calendar-slot',
        '/calendar',
        'Day',
        ({ page }) =>
          page
            .getByLabel(/^Add to \w+ \d/)
            .first()
            .press('Enter'),
      ],
      ['wrap-up', '/wrap-up', waitForText('Finish the day')],
      ['plan-left-over', '/plan', waitForText('Do today')],
      ['more', '/more'],
      ['habits', '/more/habits'],
      ['insights', '/more/insights'],
      ['projects', '/more/projects'],
      ['project-form', '/more/projects', 'New project'],
      ['project', HOME],
      ['project-invite', HOME, /^Invite/],
      ['project-remove-member', HOME, /^Remove Sam/],
      ['templates', '/more/templates'],
      ['template-preview', '/more/templates', /^Project kickoff/],
      ['template-editor', '/more/templates', /^New template/],
      ['integrations', '/more/integrations'],
      ['reminders', '/reminders'],
      ['search', '/search', searchFor('re')],
      ['task-due', PROPOSAL, /^Due date/],
      ['task-plan', PROPOSAL, /^Plan:/],
      ['task-estimate', PROPOSAL, /^Estimate/],
      ['task-repeat', PROPOSAL, 'Repeat'],
      ['task-priority', PROPOSAL, /^Priority/],
      ['task-project', PROPOSAL, /^Project/],
      ['task-tags', PROPOSAL, /^Tags/],
      ['task-assignee', locateTask('Water the plants'), /^Assigned to/],
      ['task-reminders', PROPOSAL, REMINDER_CHIP],
      [
        'task-place',
        PROPOSAL,
        grantLocation,
        REMINDER_CHIP,
        /^At a place/,
        searchFor('king'),
        /^King’s Cross/,
      ],
      ['task-sessions', locateTask('Clear the inbox'), '1 session'],
      ['task-menu', PROPOSAL, 'More actions'],
      ['task-delete', PROPOSAL, 'More actions', /^Delete/],
      ['plan-choose', '/plan', keepLeftOverTasks],
      ['plan-schedule', '/plan', keepLeftOverTasks, 'Continue'],
      ['focus', '/focus', startTimer(PROPOSAL_TITLE, 7), waitForText('Ends at')],
      ['focus-overtime', '/focus', startTimer(PROPOSAL_TITLE, 29), waitForText('Overtime')],
      ['today-timer', '/', startTimer(PROPOSAL_TITLE, 7), waitForText('Later today')],
      ['deleted', locateTask('Haircut'), 'More actions', /^Delete/, /^Delete/, 'More', /^Recently/],
      ['row-selection', '/', openRowMenu('Call the dentist'), 'Select'],
    ],
  },
  'new account': {
    scenes: [
      ['today-empty', '/', waitForText('Nothing planned')],
      ['quick-add-empty', '/', 'Add task'],
      ['views-list-empty', '/views', 'List'],
      ['views-board-empty', '/views', 'Board'],
      ['calendar-empty', '/calendar'],
      ['plan-empty', '/plan'],
      ['wrap-up-empty', '/wrap-up'],
      ['focus-empty', '/focus'],
      ['search-empty', '/search'],
      ['reminders-empty', '/reminders'],
      ['project-empty', locateProject('Work')],
      ['habits-empty', '/more/habits'],
      ['insights-empty', '/more/insights'],
      ['deleted-empty', '/more/deleted'],
      ['integrations-empty', '/more/integrations'],
      ['integrations-calendar', '/more/integrations', 'Connect a calendar'],
      ['integrations-notion', '/more/integrations', 'Connect Notion'],
      ['import-export', '/more/data'],
      ['import-preview', '/more/data', chooseImportFile('todoist.csv'), waitForText('Import 4')],
      ['paywall', '/pro', waitForText('Lifetime')],
      ['settings', '/settings'],
      ['settings-focus', '/settings/focus'],
      ['settings-reminders', '/settings/reminders'],
      ['settings-planning', '/settings/planning'],
      ['settings-time', '/settings/time'],
      ['settings-time-zone', '/settings/time', /^Time zone/],
      ['settings-delete-account', '/settings', /^Delete account/],
      ['shortcuts', '/', pressKey('?'), waitForText('Single-key shortcuts')],
      ['invitation-closed', '/invitation/revoked', waitForText('no longer open')],
      ['today-invitation', '/', receiveInvitation, waitForText('Decline')],
      ['today-offline', '/', disconnectNetwork, waitForText('Offline')],
    ],
  },
  'expired trial': {
    email: DEMO_ACCOUNTS.expiredTrial.email,
    scenes: [
      ['integrations-locked', '/more/integrations'],
      ['paywall-expired', '/views', /^Board/, waitForText('Lifetime')],
    ],
  },
  'signed out': {
    isSignedOut: true,
    scenes: [
      ['sign-in', '/', waitForText('Send code')],
      [
        'sign-in-code',
        '/',
        fillField('E-mail', 'kim@example.com'),
        'Send code',
        fillField('Code', '123'),
      ],
    ],
  },
};
