import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { renderComponent } from '../../../jest/renderComponent';
import * as blockCardModule from './grid/BlockCard';
import { useGrid } from './grid/gridContext';
import { TimeGrid } from './TimeGrid';

jest.mock('../../store/hooks', () => {
  const { context } = new (jest.requireActual('@nowlane/core/testing').TestAccount)();
  return {
    useAccount: () => ({ getContext: () => context }),
    useAccountQuery: (runQuery) => runQuery(context),
  };
});
jest.mock('../../components/drag/geometry', () => ({
  ...jest.requireActual('../../components/drag/geometry'),
  measureView: () => ({ x: 0, y: 0, width: 340, height: 600 }),
}));

const BLOCK = {
  id: 'report',
  title: 'Report',
  startAt: '2027-01-11T09:00:00.000Z',
  endAt: '2027-01-11T10:00:00.000Z',
};

function ControllerProbe({ ref }) {
  const { controller } = useGrid();
  useImperativeHandle(ref, () => controller);
  return null;
}

test('a drag renders no block, and reports a move only when it is not cancelled', () => {
  const renderCard = jest.spyOn(blockCardModule, 'BlockCard');
  const onMove = jest.fn();
  const controllerRef = createRef();
  renderComponent(
    <TimeGrid
      dates={['2027-01-11', '2027-01-12']}
      blocks={[BLOCK]}
      events={[]}
      initialScrollAt="2027-01-11T00:00:00.000Z"
      onMove={onMove}
      footer={<ControllerProbe ref={controllerRef} />}
    />,
  );
  fireEvent(screen.getByTestId('time-grid'), 'contentSizeChange', 340, 1_748);
  expect(renderCard).toHaveBeenCalledTimes(1);

  const controller = controllerRef.current;
  const item = { ...BLOCK, durationMin: 60, mode: 'move' };
  for (const endPoint of [null, { x: 300, y: 306 }]) {
    act(() => controller.startDrag(item, { point: { x: 60, y: 100 }, grabOffset: { x: 0, y: 0 } }));
    for (const y of [150, 200, 250]) act(() => controller.moveDrag({ x: 300, y }));
    expect(screen.getByTestId('drag-preview')).toBeTruthy();
    act(() => controller.endDrag(endPoint));
  }

  expect(renderCard).toHaveBeenCalledTimes(1);
  // The preset's font scale of 2 makes an hour 108 points high.
  expect(onMove.mock.calls).toEqual([['report', '2027-01-12T02:45:00.000Z']]);
});
