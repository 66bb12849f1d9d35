import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { pressButton } from '../../jest/interactions';
import { renderComponent } from '../../jest/renderComponent';
import { ActionSheet } from './ActionSheet';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { MultiOptionSheet } from './MultiOptionSheet';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';
import { useSnackbar } from './SnackbarProvider';
import { TextInput, type TextInputHandle } from './TextInput';

jest.useFakeTimers();

const OPTIONS = [
  { value: 'personal', label: 'Personal' },
  { value: 'work', label: 'Work' },
];

const onChange = jest.fn();
const onClose = jest.fn();
beforeEach(() => {
  // Completes the dismissal of the previous test's modal.
  jest.runOnlyPendingTimers();
  jest.clearAllMocks();
});

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

describe('Sheet', () => {
  test('closes from its button, the scrim and the back button', () => {
    renderComponent(<Sheet visible title="Repeat" onClose={onClose} />);
    pressButton('Close');
    pressButton('Dismiss');
    fireEvent(screen.getByText('Repeat'), 'requestClose');
    expect(onClose).toHaveBeenCalledTimes(3);
  });

  test('focuses an input natively on iOS, and after a delay on Android', () => {
    const isAndroid = Platform.OS === 'android';
    const inputRef = createRef<TextInputHandle>();
    renderComponent(
      <Sheet visible title="New project" onClose={onClose}>
        <TextInput ref={inputRef} autoFocus aria-label="Name" />
      </Sheet>,
    );
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', !isAndroid);
    expect(inputRef.current?.focus).not.toHaveBeenCalled();
    advanceTime(200);
    expect(inputRef.current?.focus).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test('shows a nested sheet together with its parent', () => {
    renderComponent(
      <Sheet visible title="Outer" onClose={onClose}>
        <Sheet visible title="Inner" onClose={onClose} />
      </Sheet>,
    );
    expect(screen.getByText('Outer')).toBeOnTheScreen();
    expect(screen.getByText('Inner')).toBeOnTheScreen();
  });

  test('presents sibling sheets one at a time on iOS only', () => {
    const buildSheets = (isSecondVisible: boolean) => (
      <>
        <Sheet visible title="First" onClose={onClose} />
        <Sheet visible={isSecondVisible} title="Second" onClose={onClose} />
      </>
    );
    const listTitles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
    const isIos = Platform.OS === 'ios';

    renderComponent(buildSheets(false));
    screen.rerender(buildSheets(true));
    expect(listTitles()).toEqual(isIos ? [] : ['First', 'Second']);
    advanceTime(50);
    expect(listTitles()).toEqual(isIos ? ['Second'] : ['First', 'Second']);

    screen.rerender(buildSheets(false));
    advanceTime(50);
    expect(listTitles()).toEqual(['First']);
  });
});

test('OptionSheet reports the choice and closes', () => {
  renderComponent(
    <OptionSheet
      visible
      title="Project"
      options={OPTIONS}
      value="personal"
      onChange={onChange}
      onClose={onClose}
    />,
  );
  expect(screen.getByRole('radio', { name: 'Personal' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Work' }));
  expect(onChange).toHaveBeenCalledWith('work');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('MultiOptionSheet toggles values and stays open', () => {
  renderComponent(
    <MultiOptionSheet
      visible
      title="Projects"
      options={OPTIONS}
      values={['personal']}
      onChange={onChange}
      onClose={onClose}
    />,
  );
  fireEvent.press(screen.getByRole('checkbox', { name: 'Work' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Personal' }));
  expect(onChange.mock.calls).toEqual([[['personal', 'work']], [[]]]);
  expect(onClose).not.toHaveBeenCalled();
});

test('an ActionSheet action opens a ConfirmDialog', () => {
  function TaskMenu() {
    const [modal, setModal] = useState<string | null>('menu');
    return (
      <>
        <ActionSheet
          visible={modal === 'menu'}
          title="Task"
          actions={[{ label: 'Delete', onPress: () => setModal('confirm') }]}
          onClose={() => setModal(null)}
        />
        <ConfirmDialog
          visible={modal === 'confirm'}
          title="Delete this task?"
          confirmLabel="Delete task"
          onConfirm={onChange}
          onCancel={onClose}
        />
      </>
    );
  }

  renderComponent(<TaskMenu />);
  pressButton('Delete');
  advanceTime(50);
  pressButton('Delete task');
  expect(onChange).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

describe('Snackbar', () => {
  function SaveButton() {
    const { showSnackbar } = useSnackbar();
    return (
      <Button
        label="Save"
        onPress={() => showSnackbar({ message: 'Saved', actionLabel: 'Undo', onAction: onChange })}
      />
    );
  }

  test('runs its action and hides', () => {
    renderComponent(<SaveButton />);
    pressButton('Save');
    pressButton('Undo');
    expect(onChange).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('restarts its timeout for each message', () => {
    renderComponent(<SaveButton />);
    pressButton('Save');
    advanceTime(6_000);
    pressButton('Save');
    advanceTime(6_000);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
    advanceTime(2_000);
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('appears once, inside the modal, while a sheet is open', () => {
    renderComponent(
      <Sheet visible title="Quick add" onClose={onClose}>
        <SaveButton />
      </Sheet>,
    );
    pressButton('Save');
    expect(screen.getAllByText('Saved')).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });
});
