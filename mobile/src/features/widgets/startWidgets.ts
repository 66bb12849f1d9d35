import { addDays, buildWidgetTimeline, completeTask, toEpochMs } from '@nowlane/core';
import { AppState } from 'react-native';
import { t } from '../../i18n';
import type { ReconcilerGroup } from '../../services/reconcilerGroup';
import type { HomeWidgets, WidgetEntry } from '../../services/widgets/types';
import type { Account } from '../../store/account';
import type { AccountManager } from '../../store/accountManager';
import { CALENDAR_CACHE, listCachedEvents } from '../calendar/calendarCache';
import { SKIPPED_NOW_TASKS } from '../today/useAgenda';
import { buildMessageContent, buildWidgetContent } from './widgetContent';

/** Returns the snapshot limit of each day. The whole week is computed only as the user leaves. */
function getSnapshotLimits({ hasTimeline }: HomeWidgets): number[] {
  if (!hasTimeline) return [1];
  return AppState.currentState === 'active' ? [1, 1] : [12, 8, 1, 1, 1, 1, 1];
}

function buildEntries(account: Account, snapshotLimits: number[]): WidgetEntry[] {
  const context = account.getContext();
  const { today } = context;
  const lastDate = addDays(today, snapshotLimits.length - 1);
  const skippedTasks = account.getDeviceValue(SKIPPED_NOW_TASKS);
  const snapshots = buildWidgetTimeline(context, {
    snapshotLimits,
    events: listCachedEvents(account.getDeviceValue(CALENDAR_CACHE), today, lastDate, context),
    skippedTaskIds: skippedTasks?.date === today ? skippedTasks.taskIds : [],
  });
  const entries = snapshots.map((snapshot) => ({
    startMs: toEpochMs(snapshot.startAt),
    content: buildWidgetContent(context, snapshot),
  }));
  // Without a final entry, the last computed day would be shown as today indefinitely.
  const expiryMs = toEpochMs(snapshots.at(-1)?.endAt ?? context.now);
  return [...entries, { startMs: expiryMs, content: buildMessageContent(t('widgets.expired')) }];
}

/** Keeps the home-screen widgets current, and empties them when no account is signed in. */
export function startWidgets(
  accountManager: AccountManager,
  reconcilers: ReconcilerGroup,
  homeWidgets: HomeWidgets,
): void {
  let publishedJson: string | null = null;

  async function publishIfChanged(entries: WidgetEntry[]): Promise<void> {
    // The first entry starts at the current time, which is not a change.
    const json = JSON.stringify([entries[0]?.content, entries.slice(1)]);
    if (json === publishedJson) return;
    await homeWidgets.publishEntries(entries);
    publishedJson = json;
  }

  function clearWidgets(): Promise<void> {
    const content = buildMessageContent(t('widgets.signedOut'));
    return publishIfChanged([{ startMs: Date.now(), content }]);
  }

  async function clearIfSignedOut(): Promise<void> {
    await accountManager.waitForAccount();
    if (accountManager.getState().status === 'signedOut') await clearWidgets();
  }

  reconcilers.addTarget({
    applyState: (account) =>
      publishIfChanged(buildEntries(account, getSnapshotLimits(homeWidgets))),
    clearState: clearWidgets,
  });
  homeWidgets.setRequestHandler?.(async ({ completedTaskId }) => {
    // A widget that was added or resized needs drawing even if the content is unchanged.
    publishedJson = null;
    await clearIfSignedOut();
    await reconcilers.handleOsEvent((account) => {
      if (completedTaskId) account.commit((context) => completeTask(context, completedTaskId));
    });
  });
  void clearIfSignedOut();
}
