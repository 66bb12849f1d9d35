import type { ReactNode } from 'react';
import type { ScreenProps } from '../../config/routes';
import { TaskDetailView } from './TaskDetailView';

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>): ReactNode {
  return <TaskDetailView taskId={route.params.taskId} onClose={navigation.goBack} />;
}
