import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';

test.each([0, 90])('clears the keyboard below a banner of height %d', async (bannerHeight) => {
  const { width, height } = initialWindowMetrics.frame;
  render(<KeyboardAvoidingArea testID="area" bottomInset={30} />);
  const layout = { x: 0, y: 0, width, height: height - bannerHeight };
  await act(async () =>
    fireEvent(screen.getByTestId('area'), 'layout', {
      persist: jest.fn(),
      nativeEvent: { layout },
    }),
  );
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: height - 300, height: 300 },
    }),
  );
  expect(screen.getByTestId('area')).toHaveStyle({ paddingBottom: 270 });
});
