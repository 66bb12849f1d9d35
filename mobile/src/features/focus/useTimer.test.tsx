import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useTimerDisplay, useTimerPhase } from './useTimer';

const SESSION = {
  kind: 'work',
  startedAt: '2027-01-11T10:00:00.400Z',
  plannedSec: 60,
  pausedAt: null,
  pausedSec: 0,
};

function recordRenders(useValue) {
  const values = [];
  renderHook(() => values.push(useValue()));
  return values;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse(SESSION.startedAt) }));
afterEach(() => jest.useRealTimers());

test('renders the digits once per second and the rest only at zero', () => {
  const digits = recordRenders(function useDigits() {
    return useTimerDisplay(SESSION).digits;
  });
  const phases = recordRenders(function usePhase() {
    return useTimerPhase(SESSION);
  });
  for (let second = 0; second < 61; second++) act(() => jest.advanceTimersByTime(1000));
  expect(digits).toHaveLength(62);
  expect(digits.slice(-3)).toEqual(['0:01', '+0:00', '+0:01']);
  expect(phases).toEqual(['countdown', 'overtime']);
});

test('updates as soon as a suspended app resumes', () => {
  const { result } = renderHook(() => useTimerDisplay(SESSION));
  jest.setSystemTime(Date.now() + 90_000);
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  act(() => handleAppStateChange('active'));
  expect(result.current).toMatchObject({ digits: '+0:30', color: 'danger', progress: 0.5 });
});
