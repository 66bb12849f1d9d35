import { createProject, type CaretMarker, type MarkerSuggestions } from '@nowlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { t } from '../../i18n';
import { useCommit } from '../undo/useCommit';

const MARKER_ICONS = { project: undefined, tag: 'tag', assignee: 'user' } as const;

type SuggestionRowProps = MarkerSuggestions & {
  markerType: CaretMarker['type'];
  onSelect: (name: string) => void;
};

export function SuggestionRow({
  markerType,
  matches,
  defaultMatch,
  newProjectName,
  onSelect,
}: SuggestionRowProps): ReactNode {
  const commit = useCommit();
  if (matches.length === 0 && !newProjectName) return null;

  function selectNewProject(name: string): void {
    if (commit((context) => createProject(context, { name }))) onSelect(name);
  }

  return (
    <View role="group" aria-label={t('quickAdd.suggestions')}>
      <ChipRow scrollable>
        {matches.map(({ id, name, colour }) => (
          <Chip
            key={id}
            variant={id === defaultMatch?.id ? 'accent' : 'default'}
            label={name}
            icon={MARKER_ICONS[markerType]}
            dotColor={colour}
            onPress={() => onSelect(name)}
          />
        ))}
        {newProjectName ? (
          <Chip
            icon="plus"
            label={t('quickAdd.createProject', { name: newProjectName })}
            onPress={() => selectNewProject(newProjectName)}
          />
        ) : null}
      </ChipRow>
    </View>
  );
}
