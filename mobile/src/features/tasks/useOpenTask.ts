import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns the stable function through which every screen opens a task. */
export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  return useCallback((taskId) => navigation.navigate('TaskDetail', { taskId }), [navigation]);
}
