import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { pressButton } from '../../jest/interactions';
import { renderComponent } from '../../jest/renderComponent';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { Chip } from './Chip';
import { ErrorBoundary } from './ErrorBoundary';
import { FormTextField } from './FormTextField';
import { ProgressRing } from './ProgressRing';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';
import { Text } from './Text';

jest.useFakeTimers();

const onChange = jest.fn();
beforeEach(() => jest.clearAllMocks());

test.each([
  [{}, 1],
  [{ loading: true }, 0],
  [{ disabled: true }, 0],
])('Button with %j handles %i presses', async (props, expectedCount) => {
  renderComponent(<Button label="Save" onPress={onChange} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

test('Checkbox reports the opposite state and plays a haptic', () => {
  renderComponent(<Checkbox label="Complete Pay rent" checked={false} onChange={onChange} />);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Complete Pay rent', checked: false }));
  expect(onChange).toHaveBeenCalledWith(true);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('removing a Chip does not press it', () => {
  const onRemove = jest.fn();
  renderComponent(<Chip label="Weekly" onPress={onChange} onRemove={onRemove} />);
  pressButton('Remove Weekly');
  expect(onRemove).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('SwitchRow is a single switch', () => {
  renderComponent(<SwitchRow title="Sounds" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('SegmentedControl marks the selected option and reports another', () => {
  const options = [
    { value: 'list', label: 'List' },
    { value: 'board', label: 'Board' },
  ];
  renderComponent(
    <SegmentedControl label="View" options={options} value="list" onChange={onChange} />,
  );
  expect(screen.getByRole('tab', { name: 'List' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Board' }));
  expect(onChange).toHaveBeenCalledWith('board');
});

test.each([
  [1, 'Increase', [[5]]],
  [7, 'Decrease', [[5]]],
  [5, 'Decrease', [[1]]],
  [1, 'Decrease', []],
  [60, 'Increase', []],
])('Stepper at %i: %s reports %j', (value, direction, expectedCalls) => {
  renderComponent(
    <Stepper label="Break" value={value} min={1} max={60} step={5} onChange={onChange} />,
  );
  pressButton(`${direction} Break`);
  expect(onChange.mock.calls).toEqual(expectedCalls);
});

test('SearchField clears its text', () => {
  renderComponent(<SearchField value="milk" onChangeText={onChange} />);
  pressButton('Clear search');
  expect(onChange).toHaveBeenCalledWith('');
});

test('FormTextField shows the validation error, then submits the corrected value', async () => {
  function NameForm() {
    const { control, handleSubmit } = useForm({
      defaultValues: { name: '' },
      resolver: zodResolver(z.object({ name: z.string().min(1, 'Enter a name.') })),
    });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <Button label="Save" onPress={handleSubmit((values) => onChange(values))} />
      </>
    );
  }

  renderComponent(<NameForm />);
  pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Garden');
  pressButton('Save');
  await waitFor(() => expect(onChange).toHaveBeenCalledWith({ name: 'Garden' }));
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [0.25, 25],
  [3, 100],
  [NaN, 0],
])('ProgressRing announces %d as %i percent', (progress, expectedPercent) => {
  renderComponent(<ProgressRing label="Tasks" progress={progress} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expectedPercent });
});

test('ErrorBoundary renders its children again on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }

  renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  shouldThrow = false;
  pressButton('Try again');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
