import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';
import { pressButton } from '../../../jest/interactions';
import { renderComponent } from '../../../jest/renderComponent';
import { Button } from '../../components/Button';
import { storage } from '../../services/storage';
import { openAccount } from '../../store/account';
import { CurrentAccountContext, useAccountQuery } from '../../store/hooks';
import { QuickAddProvider } from './QuickAddProvider';
import { useQuickAdd } from './useQuickAdd';

jest.mock('../../api/httpClient', () => ({ createHttpClient: () => ({}) }));
jest.mock('../../api/liveChannel', () => ({
  createLiveChannel: () => ({ subscribe: jest.fn(), disconnect: jest.fn() }),
}));

function SubscribedScreen() {
  useAccountQuery(({ rows }) => rows);
  return <Button label="Add task" onPress={useQuickAdd().openQuickAdd} />;
}

it('renders only the sheet while typing, and restores the draft after closing', async () => {
  const account = await openAccount({
    apiUrl: '',
    storage,
    environment: { getTimeMs: Date.now, createId: () => 'id' },
    credentials: { userId: 'user', token: 'token' },
  });
  const onScreenRender = jest.fn();
  renderComponent(
    <Provider store={account.store}>
      <CurrentAccountContext value={account}>
        <QuickAddProvider>
          <Profiler id="screen" onRender={onScreenRender}>
            <SubscribedScreen />
          </Profiler>
        </QuickAddProvider>
      </CurrentAccountContext>
    </Provider>,
  );
  onScreenRender.mockClear();

  pressButton('Add task');
  fireEvent.changeText(screen.getByLabelText('Task'), 'Call Ana !1 for 20m');
  pressButton('Remove High');
  fireEvent(screen.getByLabelText('Quick add'), 'requestClose');
  expect(screen.queryByLabelText('Task')).toBeNull();
  pressButton('Add task');

  expect(await screen.findByLabelText('Task')).toHaveTextContent('Call Ana !1 for 20m');
  expect(screen.getByTestId('highlight')).toHaveTextContent('for 20m');
  expect(onScreenRender).not.toHaveBeenCalled();
  screen.unmount();
  await account.closeAccount();
});
