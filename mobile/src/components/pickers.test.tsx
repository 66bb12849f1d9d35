import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../jest/interactions';
import { renderComponent } from '../../jest/renderComponent';
import { DateSheet } from './DateSheet';
import { DateTimeSheet } from './DateTimeSheet';
import { DurationSheet } from './DurationSheet';
import { TimeSheet } from './TimeSheet';

jest.useFakeTimers();

const onChange = jest.fn();
const onClear = jest.fn();
const onClose = jest.fn();
const sheetProps = { visible: true, title: 'Due', onChange, onClear, onClose };
beforeEach(() => {
  // Completes the dismissal of the previous test's modal.
  jest.runOnlyPendingTimers();
  jest.clearAllMocks();
});

function selectRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

describe('DateSheet', () => {
  test.each([
    ['Tomorrow', '2027-03-11'],
    ['Weekend', '2027-03-13'],
    ['Next week', '2027-03-15'],
    ['Wednesday, 31 March', '2027-03-31'],
  ])('%s picks %s in one tap', async (name, expectedDate) => {
    renderComponent(<DateSheet {...sheetProps} value={null} />);
    await screen.findByText('March 2027');
    pressButton(name);
    expect(onChange).toHaveBeenCalledWith(expectedDate);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('offers nothing before minDate and pages forward', async () => {
    renderComponent(<DateSheet {...sheetProps} value={null} minDate="2027-03-11" />);
    await screen.findByText('March 2027');
    expect(screen.queryByText('Today')).toBeNull();
    expect(screen.getByLabelText('Wednesday, 10 March')).toBeDisabled();
    expect(screen.getByLabelText('Previous month')).toBeDisabled();
    pressButton('Next month');
    pressButton('Friday, 30 April');
    expect(onChange).toHaveBeenCalledWith('2027-04-30');
  });
});

describe('DateTimeSheet', () => {
  test('commits a day and a time on Done', async () => {
    renderComponent(<DateTimeSheet {...sheetProps} value={null} />);
    fireEvent.press(await screen.findByLabelText('Friday, 12 March'));
    fireEvent.press(screen.getByText('Add a time'));
    selectRadio('17');
    selectRadio(':30');
    expect(onChange).not.toHaveBeenCalled();
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith({ date: '2027-03-12', time: '17:30' });
  });

  test('a date preset keeps the time', async () => {
    renderComponent(
      <DateTimeSheet {...sheetProps} value={{ date: '2027-03-01', time: '08:15' }} />,
    );
    await screen.findByText('March 2027');
    pressButton('Tomorrow');
    expect(onChange).toHaveBeenCalledWith({ date: '2027-03-11', time: '08:15' });
  });

  test('a date preset asks for a required time', async () => {
    renderComponent(<DateTimeSheet {...sheetProps} value={null} timeRequired />);
    await screen.findByText('March 2027');
    pressButton('Tomorrow');
    expect(screen.queryByText('No time')).toBeNull();
    pressButton('18:00');
    expect(onChange.mock.calls).toEqual([[{ date: '2027-03-11', time: '18:00' }]]);
  });
});

describe('TimeSheet', () => {
  test.each([
    ['AM', '12', '00:30'],
    ['PM', '12', '12:30'],
    ['PM', '7', '19:30'],
  ])('%s and hour %s give %s', (period, hour, expectedTime) => {
    renderComponent(<TimeSheet {...sheetProps} value="09:30" />, { clockFormat: '12h' });
    selectRadio(period);
    selectRadio(hour);
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith(expectedTime);
  });

  test('steps by one minute across midnight', () => {
    renderComponent(<TimeSheet {...sheetProps} value="00:00" />);
    pressButton('One minute earlier');
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith('23:59');
  });

  test('clears the value', () => {
    renderComponent(<TimeSheet {...sheetProps} value="09:00" />);
    pressButton('Clear');
    expect(onClear).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('DurationSheet', () => {
  test('adds the typed hours and minutes', () => {
    renderComponent(<DurationSheet {...sheetProps} value={65} />);
    fireEvent.changeText(screen.getByLabelText('Hours'), '2');
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith(125);
  });

  test.each([
    ['', 'Choose between 1 min and 24 hours.'],
    ['25', 'Choose between 1 min and 24 hours.'],
    ['1.5', 'Use whole numbers, such as 1 hour and 30 minutes.'],
  ])('rejects "%s" hours', (hours, expectedMessage) => {
    renderComponent(<DurationSheet {...sheetProps} value={null} />);
    fireEvent.changeText(screen.getByLabelText('Hours'), hours);
    pressButton('Done');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(onChange).not.toHaveBeenCalled();
  });
});
