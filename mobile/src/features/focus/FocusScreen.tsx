import {
  getRunningSession,
  getTimerState,
  getVisibleTask,
  isOpen,
  type FocusSession,
  type Task,
} from '@nowlane/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { ScreenProps } from '../../config/routes';
import { useServices } from '../../services/services';
import { useAccountQuery } from '../../store/hooks';
import { BreakView } from './BreakView';
import { ForgottenView } from './ForgottenView';
import { ReadyView } from './ReadyView';
import { SummaryView } from './SummaryView';
import { useTimerPhase } from './useTimer';
import { WorkView } from './WorkView';

type SessionViewProps = { session: FocusSession; task: Task | undefined };

function SessionView({ session, task }: SessionViewProps): ReactNode {
  const { acquireWakeLock } = useServices();
  const phase = useTimerPhase(session);
  const needsWakeLock = useIsFocused() && !session.pausedAt && phase !== 'forgotten';
  useEffect(
    () => (needsWakeLock ? acquireWakeLock() : undefined),
    [needsWakeLock, acquireWakeLock],
  );

  if (session.kind !== 'work') return <BreakView session={session} nextTask={task} />;
  if (phase === 'forgotten') return <ForgottenView session={session} task={task} />;
  return <WorkView session={session} task={task} isOvertime={phase === 'overtime'} />;
}

export function FocusScreen({ route, navigation }: ScreenProps<'Focus'>): ReactNode {
  const session = useAccountQuery(({ rows }) => getRunningSession(rows));
  const routeTaskId = route.params?.taskId;
  const taskId = session ? (session.taskId ?? undefined) : routeTaskId;
  const task = useAccountQuery(({ rows }) => getVisibleTask(rows, taskId ?? null));
  const isForgotten = session !== undefined && getTimerState(session, Date.now()).isForgotten;

  // The route keeps the session's task, so the screen still shows it after the session has ended.
  // With a forgotten session, the route holds the task that the user asked to start.
  useEffect(() => {
    if (taskId !== routeTaskId && !isForgotten) navigation.setParams({ taskId });
  }, [taskId, routeTaskId, isForgotten, navigation]);

  if (session)
    return <SessionView session={session} task={task && isOpen(task) ? task : undefined} />;
  if (task && !isOpen(task)) return <SummaryView task={task} />;
  return <ReadyView task={task} onSelectTask={(id) => navigation.setParams({ taskId: id })} />;
}
