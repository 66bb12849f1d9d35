import { listTaskSessions } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionHeader } from '../../components/SectionHeader';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { useTheme } from '../../theme';
import { SessionsSheet } from './SessionsSheet';
import { useTaskFocusTime } from './useTaskFocusTime';

/** Renders nothing for a task that has neither an estimate nor focus time. */
export function FocusTimeSection({ taskId }: { taskId: string }): ReactNode {
  const { colors } = useTheme();
  const { spentMin, estimateMin, label } = useTaskFocusTime(taskId);
  const sessions = useAccountQuery(({ rows }) =>
    listTaskSessions(rows, taskId)
      .filter(({ kind, endedAt }) => kind === 'work' && endedAt)
      .reverse(),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasSessions = sessions.length > 0;
  if (isSheetVisible && !hasSessions) setIsSheetVisible(false);
  if (!estimateMin && spentMin === 0 && !hasSessions) return null;

  const progress = spentMin / (estimateMin ?? spentMin);
  return (
    <View>
      <SectionHeader
        title={t('focus.sessions.title')}
        detail={label}
        actionLabel={
          hasSessions ? t('focus.sessions.count', { count: sessions.length }) : undefined
        }
        onAction={() => setIsSheetVisible(true)}
      />
      <ProgressBar
        label={t('focus.sessions.title')}
        segments={[
          { progress: Math.min(progress, 1 / progress) },
          { progress: 1 - 1 / progress, color: colors.danger },
        ]}
      />
      {isSheetVisible && (
        <SessionsSheet sessions={sessions} onClose={() => setIsSheetVisible(false)} />
      )}
    </View>
  );
}
