import { describe, expect, it } from 'vitest';
import { buildListItems, markExitingItems } from './taskListItems';

function buildSection(key, ids, options = {}) {
  return { key, title: key, tasks: [...ids].map((id) => ({ id })), ...options };
}

function describeItems(sections, states = {}, maxItemCount = 100) {
  return buildListItems(sections, states, maxItemCount).map(
    (item) => item.position ?? item.hiddenCount ?? item.type,
  );
}

describe('buildListItems', () => {
  it('omits an empty section unless it has emptyText', () => {
    const sections = [
      buildSection('A', ''),
      buildSection('B', '', { emptyText: 'None' }),
      buildSection('C', '1'),
    ];
    expect(describeItems(sections)).toEqual(['header', 'empty', 'header', 'only']);
  });

  it('ends a limited section with the number of hidden tasks', () => {
    const sections = [buildSection('A', '123', { limit: 2 })];
    expect(describeItems(sections)).toEqual(['header', 'first', 'middle', 1]);
    expect(describeItems(sections, { A: { isUnlimited: true } })).toEqual([
      'header',
      'first',
      'middle',
      'middle',
      0,
    ]);
  });

  it('shows only the header of a collapsed section', () => {
    const sections = [buildSection('A', '12', { collapse: 'collapsed' })];
    expect(describeItems(sections)).toEqual(['header']);
    expect(describeItems(sections, { A: { isCollapsed: false } })).toEqual([
      'header',
      'first',
      'last',
    ]);
  });

  it('stops at maxItemCount without closing the card', () => {
    expect(describeItems([buildSection('A', '12345'), buildSection('B', '6')], {}, 3)).toEqual([
      'header',
      'first',
      'middle',
    ]);
  });
});

describe('markExitingItems', () => {
  it('marks a task that left its section, and no task that stayed', () => {
    const retainedItems = buildListItems([buildSection('A', '12')], {}, 100);
    const liveItems = buildListItems([buildSection('A', '2'), buildSection('B', '1')], {}, 100);
    const exitingItems = markExitingItems(retainedItems, liveItems).filter(
      (item) => item.isExiting,
    );
    expect(exitingItems.map(({ taskId }) => taskId)).toEqual(['1']);
  });
});
