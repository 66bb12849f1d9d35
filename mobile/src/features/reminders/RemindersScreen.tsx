import {
  acknowledgeAlert,
  listNotifications,
  markNotificationsRead,
  planAlerts,
  runForEach,
  type Alert,
} from '@nowlane/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useScrollContentStyle } from '../../components/useScrollContentStyle';
import { VirtualList } from '../../components/VirtualList';
import type { ScreenProps } from '../../config/routes';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { LocationPermissionBanner } from '../locationReminders/LocationPermissionBanner';
import { PendingInvitations } from '../sharing/PendingInvitations';
import { useReceivedInvitations } from '../sharing/useInvites';
import { useCommit } from '../undo/useCommit';
import { MissedAlertRow, PlaceReminderRow, UpcomingAlertRow } from './AlertRows';
import { InboxRow } from './InboxRow';
import { NotesConflictSheet } from './NotesConflictSheet';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { listReminderItems, type ReminderListItem } from './reminderListItems';
import { SnoozeSheet } from './SnoozeSheet';

/** Marks the inbox as read, and returns the ids of the entries that were new during this visit. */
function useNewEntryIds(): ReadonlySet<string> {
  const commit = useCommit();
  const isFocused = useIsFocused();
  const unreadEntries = useAccountQuery(({ rows }) => listNotifications(rows, 'unread'));
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());

  useEffect(() => {
    if (!isFocused || unreadEntries.length === 0) return;
    setNewIds((ids) => new Set([...ids, ...unreadEntries.map(({ id }) => id)]));
    commit(markNotificationsRead);
  }, [isFocused, unreadEntries, commit]);

  return newIds;
}

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactNode {
  const commit = useCommit();
  const items = useAccountQuery(listReminderItems);
  const newEntryIds = useNewEntryIds();
  const hasInvitations = useReceivedInvitations().length > 0;
  const [alertToSnooze, setAlertToSnooze] = useState<Alert | null>(null);
  const [conflictId, setConflictId] = useState<string | null>(null);

  function clearMissedAlerts(): void {
    commit((context) => runForEach(context, planAlerts(context).missed, acknowledgeAlert), {
      message: t('reminders.missedCleared'),
    });
  }

  function renderItem({ item }: { item: ReminderListItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <SectionHeader
          title={t(`reminders.sections.${item.section}`)}
          {...(item.section === 'missed' && {
            actionLabel: t('reminders.clearMissed'),
            onAction: clearMissedAlerts,
          })}
        />
      );
    }
    return (
      <CardSegment position={item.position}>
        {item.type === 'missed' && (
          <MissedAlertRow alert={item.alert} onSnooze={setAlertToSnooze} />
        )}
        {item.type === 'upcoming' && <UpcomingAlertRow alert={item.alert} />}
        {item.type === 'place' && <PlaceReminderRow reminderId={item.id} />}
        {item.type === 'inbox' && (
          <InboxRow
            entry={item.entry}
            isNew={newEntryIds.has(item.id)}
            onOpenConflict={setConflictId}
          />
        )}
      </CardSegment>
    );
  }

  return (
    <Screen
      scrollable={false}
      padded={false}
      header={<ScreenHeader title={t('reminders.title')} onBack={navigation.goBack} />}
    >
      <VirtualList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        contentContainerStyle={useScrollContentStyle()}
        ListHeaderComponent={
          <>
            <NotificationPermissionBanner />
            <LocationPermissionBanner />
            <PendingInvitations />
          </>
        }
        ListEmptyComponent={
          hasInvitations ? null : (
            <EmptyState
              illustration="bell"
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
            />
          )
        }
      />
      {alertToSnooze && (
        <SnoozeSheet alert={alertToSnooze} onClose={() => setAlertToSnooze(null)} />
      )}
      {conflictId && (
        <NotesConflictSheet entryId={conflictId} onClose={() => setConflictId(null)} />
      )}
    </Screen>
  );
}
