import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMainRouteName } from '../../config/navigationRef';
import { useIsSidebarVisible } from '../paneLayout';
import { Sidebar } from './Sidebar';

export function SidebarLayout({ children }: { children: ReactNode }): ReactNode {
  const isSidebarVisible = useIsSidebarVisible(useMainRouteName());
  return (
    <View style={styles.row}>
      {isSidebarVisible && <Sidebar />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
