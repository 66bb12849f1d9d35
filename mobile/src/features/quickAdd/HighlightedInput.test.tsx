import { parseQuickAdd } from '@nowlane/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderComponent } from '../../../jest/renderComponent';
import { HighlightedInput } from './HighlightedInput';

function renderInput(text: string) {
  const handlers = { onChangeText: jest.fn(), onSubmit: jest.fn() };
  const { tokens } = parseQuickAdd(text, {
    now: new Date('2027-03-10T10:00Z'),
    timeZone: 'UTC',
    dateOrder: 'dmy',
    projects: [{ id: 'work', name: 'Work' }],
  });
  renderComponent(<HighlightedInput {...handlers} aria-label="Task" text={text} tokens={tokens} />);
  return { ...handlers, input: screen.getByLabelText('Task') };
}

describe('HighlightedInput', () => {
  it('nests one highlighted span per phrase in the input, and keeps every character', () => {
    const text = '🎯  Review goals every Monday at 8 AM #Work !1 ';
    const { input } = renderInput(text);

    expect(input).toHaveTextContent(text, { normalizer: (content) => content });
    const highlights = within(input).getAllByTestId('highlight');
    expect(highlights.map(({ props }) => props.children)).toEqual([
      'every Monday at 8 AM',
      '#Work',
      '!1',
    ]);
    expect(highlights[0]).toHaveStyle({ color: '#086d96' });
  });

  it('passes no value, which React Native forbids together with children', () => {
    expect(renderInput('Call tomorrow').input.props.value).toBeUndefined();
  });

  it('reports edits, and submits on Enter without a blur or a line break', () => {
    const { input, onChangeText, onSubmit } = renderInput('Call');
    fireEvent.changeText(input, 'Call Ana');
    fireEvent(input, 'submitEditing');

    expect(onChangeText).toHaveBeenCalledWith('Call Ana');
    expect(onSubmit).toHaveBeenCalledTimes(1);
    expect(input.props).toMatchObject({ multiline: true, submitBehavior: 'submit' });
  });
});
