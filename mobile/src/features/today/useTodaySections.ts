import type { Agenda } from '@nowlane/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { t, useFormatter, type Formatter } from '../../i18n';
import type { TaskSection } from '../tasks/TaskList';

const PREVIEW_ROW_COUNT = 3;

type CountedSectionKey = 'overdue' | 'carriedOver' | 'replanned' | 'assigned' | 'completed';

function getFinishText(agenda: Agenda, formatter: Formatter): string {
  return agenda.projectedFinishAt
    ? t('today.doneBy', { time: formatter.formatTime(agenda.projectedFinishAt) })
    : t('today.timeLeft', { duration: formatter.formatDuration(agenda.remainingMin) });
}

function buildSections(agenda: Agenda, formatter: Formatter, onPlan: () => void): TaskSection[] {
  function buildSection(key: CountedSectionKey, options: Partial<TaskSection>): TaskSection {
    return {
      key,
      title: t(`today.sections.${key}`),
      tasks: agenda[key],
      showCount: true,
      ...options,
    };
  }

  const sortOutAction = { actionLabel: t('today.sortOut'), onAction: onPlan };
  return [
    {
      key: 'later',
      title: t('today.sections.later'),
      tasks: agenda.later,
      impliedDate: formatter.today,
      detail: getFinishText(agenda, formatter),
      actionLabel: t('planning.title'),
      onAction: onPlan,
      emptyText: agenda.nowTask ? t('today.nothingLater') : undefined,
    },
    buildSection('overdue', { ...sortOutAction, limit: PREVIEW_ROW_COUNT }),
    // Only one of the two backlog sections shows rows, which keeps the screen calm after an absence.
    buildSection(
      'carriedOver',
      agenda.overdue.length > 0
        ? { collapse: 'collapsed' }
        : { ...sortOutAction, key: 'carriedOverPreview', limit: PREVIEW_ROW_COUNT },
    ),
    buildSection('replanned', { collapse: 'collapsed' }),
    buildSection('assigned', { limit: PREVIEW_ROW_COUNT * 2 }),
    buildSection('completed', { collapse: 'collapsed', impliedDate: formatter.today }),
  ];
}

export function useTodaySections(agenda: Agenda): TaskSection[] {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return useMemo(
    () => buildSections(agenda, formatter, () => navigation.navigate('PlanDay')),
    [agenda, formatter, navigation],
  );
}
