import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, Dimensions, Text } from 'react-native';
import { renderComponent } from '../../jest/renderComponent';
import { useOpenTask, useTaskRowState } from '../features/tasks/useOpenTask';
import { SplitStack } from './SplitStack';

function HomeScreen({ navigation }) {
  return <Button title="Search" onPress={() => navigation.navigate('Search')} />;
}

function ListScreen({ navigation }) {
  const openTask = useOpenTask();
  const { isOpen } = useTaskRowState('a');
  return (
    <>
      <Button title="Back" onPress={() => navigation.goBack()} />
      <Button title={isOpen ? 'Marked row' : 'Row'} onPress={() => openTask('a')} />
    </>
  );
}

function DetailScreen({ route }) {
  return <Text>Task {route.params.taskId}</Text>;
}

function setWindowWidth(width) {
  act(() => Dimensions.set({ window: { width, height: 820, scale: 2, fontScale: 1 } }));
}

beforeEach(() => {
  setWindowWidth(1180);
  renderComponent(
    <NavigationContainer>
      <SplitStack.Navigator screenOptions={{ headerShown: false }}>
        <SplitStack.Screen name="Tabs" component={HomeScreen} />
        <SplitStack.Screen name="Search" component={ListScreen} />
        <SplitStack.Screen name="TaskDetail" component={DetailScreen} />
      </SplitStack.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByText(/^Search$/i));
  fireEvent.press(screen.getByText(/^Row$/i));
});

test('a task is beside its list in a wide window and covers it in a narrow one', () => {
  expect(screen.getByText('Task a')).toBeOnTheScreen();
  expect(screen.getByText(/^Marked row$/i)).toBeOnTheScreen();

  setWindowWidth(820);
  expect(screen.getByText('Task a')).toBeOnTheScreen();
  expect(screen.queryByText(/row$/i)).toBeNull();
});

test('going back from the list also closes the task beside it', () => {
  fireEvent.press(screen.getByText(/^Back$/i));
  expect(screen.getByText(/^Search$/i)).toBeOnTheScreen();
  expect(screen.queryByText('Task a')).toBeNull();
});
