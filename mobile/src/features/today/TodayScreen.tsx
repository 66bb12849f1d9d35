import { listUndatedTasks, type AccountContext } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InlineButton } from '../../components/InlineButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery, useSettings } from '../../store/hooks';
import { SPACING } from '../../theme';
import { useQuickAddDefaults } from '../quickAdd/useQuickAdd';
import { ReminderBellButton } from '../reminders/ReminderBellButton';
import { TimeZoneBanner } from '../settings/TimeZoneBanner';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { PendingInvitations } from '../sharing/PendingInvitations';
import { TaskList, type TaskSection } from '../tasks/TaskList';
import { useDefaultTask } from '../tasks/useOpenTask';
import { EmptyDay } from './EmptyDay';
import { NowCard } from './NowCard';
import { ProgressRings } from './ProgressRings';
import { ProjectChips } from './ProjectChips';
import { ReplanBanner } from './ReplanBanner';
import { useAgenda } from './useAgenda';
import { useTodaySections } from './useTodaySections';

function TodayHeader(): ReactNode {
  const navigation = useNavigation();
  const { today, formatLongDate } = useFormatter();
  return (
    <ScreenHeader
      eyebrow={formatLongDate(today)}
      title={t('navigation.Today')}
      actions={
        <>
          <IconButton
            icon="search"
            label={t('common.search')}
            onPress={() => navigation.navigate('Search')}
          />
          <ReminderBellButton />
        </>
      }
    />
  );
}

function TodayList(): ReactNode {
  const navigation = useNavigation();
  const { today } = useFormatter();
  const { nowOnlyEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { agenda, projectId, setProjectId, skipTask, retainAgenda } = useAgenda();
  const { nowTask, undatedCount } = agenda;
  useDefaultTask(nowTask?.id ?? null);
  useQuickAddDefaults(useMemo(() => ({ plannedDate: today, projectId }), [today, projectId]));

  // The undated backlog can be very long, so it is listed only on request.
  const [isUndatedExpanded, setIsUndatedExpanded] = useState(false);
  const hasUndatedTasks = undatedCount > 0 && !projectId && !nowOnlyEnabled;
  const isUndatedListed = hasUndatedTasks && isUndatedExpanded;
  const undatedSection: TaskSection = {
    key: 'undated',
    title: t('today.sections.undated'),
    tasks: useAccountQuery(
      useCallback(
        (context: AccountContext) => (isUndatedListed ? listUndatedTasks(context) : []),
        [isUndatedListed],
      ),
    ),
    showCount: true,
    actionLabel: t('today.hideUndated'),
    onAction: () => setIsUndatedExpanded(false),
  };
  const sections = useTodaySections(agenda);
  const hasActivity = nowTask !== null || agenda.completed.length > 0;
  const isWrapUpDue = agenda.isWrapUpDue && !agenda.isRunningLate;

  function openWrapUp(): void {
    navigation.navigate('WrapUp');
  }

  const header = (
    <>
      {(!nowOnlyEnabled || projectId !== null) && (
        <ProjectChips projectId={projectId} onChange={setProjectId} />
      )}
      <View style={styles.cards}>
        <TimeZoneBanner />
        <PendingInvitations />
        {hasActivity && !nowOnlyEnabled && <ProgressRings progress={agenda.progress} />}
        <ReplanBanner isRunningLate={agenda.isRunningLate} />
        {isWrapUpDue && (
          <Banner
            icon="moon"
            message={t('today.evening.title')}
            actionLabel={t('planning.wrapUp.title')}
            onAction={openWrapUp}
          />
        )}
        {nowTask ? (
          <NowCard
            task={nowTask}
            agenda={agenda}
            onSkip={() => skipTask(nowTask.id)}
            onBeforeComplete={retainAgenda}
          />
        ) : (
          <EmptyDay agenda={agenda} projectId={projectId} />
        )}
      </View>
    </>
  );

  const footer = (
    <View style={styles.footer}>
      {hasUndatedTasks && !isUndatedExpanded && (
        <ListCard>
          <ListRow
            icon="inbox"
            title={t('today.undatedCount', { count: undatedCount })}
            trailing={<Icon name="chevron-down" size={18} color="textSecondary" />}
            onPress={() => setIsUndatedExpanded(true)}
          />
        </ListCard>
      )}
      <View style={styles.links}>
        {(nowTask || nowOnlyEnabled) && (
          <InlineButton
            label={t(nowOnlyEnabled ? 'today.showAll' : 'today.showNowOnly')}
            onPress={() => updateSettings({ nowOnlyEnabled: !nowOnlyEnabled })}
          />
        )}
        {hasActivity && !isWrapUpDue && (
          <InlineButton label={t('planning.wrapUp.title')} onPress={openWrapUp} />
        )}
      </View>
    </View>
  );

  return (
    <TaskList
      sections={nowOnlyEnabled ? [] : [...sections, undatedSection]}
      header={header}
      footer={footer}
    />
  );
}

export function TodayScreen(): ReactNode {
  return (
    <Screen testID="today-screen" scrollable={false} padded={false} header={<TodayHeader />}>
      <TodayList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, marginTop: SPACING.sm },
  footer: { gap: SPACING.xs, marginTop: SPACING.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xxl,
  },
});
