import { randomUUID } from 'node:crypto';
import { createTask, listSubtasks } from '@nowlane/core';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { runUntilIdle, TestPhone } from '../../../jest/testPhone';
import { StartFocusContext } from '../focus/useStartFocus';
import { TaskDetailView } from './TaskDetailView';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));
jest.mocked(openURL).mockRejectedValue(new Error('No handler'));

async function renderTask(draft) {
  const phone = await TestPhone.signIn();
  const id = randomUUID();
  await phone.commitAction((context) => createTask(context, { id, title: 'Trip', ...draft }));
  await phone.renderElement(
    <GestureHandlerRootView>
      <NavigationContainer>
        <StartFocusContext value={jest.fn()}>
          <TaskDetailView taskId={id} onClose={jest.fn()} />
        </StartFocusContext>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  return { phone, id };
}

async function submitText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runUntilIdle(() => fireEvent(screen.getByLabelText(label), 'submitEditing'));
}

it('opens a web link in the browser and reports a link that no app handles', async () => {
  await renderTask({ notes: 'See example.com/tickets, or call tel:+15550100.' });
  await runUntilIdle(() => fireEvent.press(screen.getByText('example.com/tickets')));
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/tickets');

  await runUntilIdle(() => fireEvent.press(screen.getByText('tel:+15550100')));
  expect(openURL).toHaveBeenCalledWith('tel:+15550100');
  expect(screen.getByText('No app on this device can open that link.')).toBeOnTheScreen();
});

it('adds and renames a subtask with the return key', async () => {
  const { phone, id } = await renderTask({ subtasks: ['Flights'] });
  await submitText('Add a subtask', 'Hotel');
  fireEvent.press(screen.getByText('Flights'));
  await submitText('Subtask name', 'Train');
  const subtasks = listSubtasks(phone.account.getContext().rows, id);
  expect(subtasks.map(({ title }) => title)).toEqual(['Train', 'Hotel']);
});
