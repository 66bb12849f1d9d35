import type { Task } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHECKBOX_SIZE, CheckboxIndicator } from '../../components/CheckboxIndicator';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Dot } from '../../components/Dot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t, useFormatter } from '../../i18n';
import { useRow } from '../../store/hooks';
import { ROW_PADDING, SPACING } from '../../theme';

const ESTIMATE_PRESETS_MIN = [15, 30, 60, 120];

type CandidateRowProps = {
  task: Task;
  caption: string;
  isSelected: boolean;
  onToggle: () => void;
  onSetEstimate: (estimateMin: number) => void;
  onEditEstimate: () => void;
};

/** A task that can be in the plan. While it is selected and has no estimate, it offers a few. */
export function CandidateRow({
  task: { title, projectId, estimateMin },
  caption,
  isSelected,
  onToggle,
  onSetEstimate,
  onEditEstimate,
}: CandidateRowProps): ReactNode {
  const project = useRow('project', projectId);
  const { formatDuration } = useFormatter();
  return (
    <>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.toggle}
        >
          <CheckboxIndicator checked={isSelected} />
          <View style={styles.fill}>
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.caption}>
              {project && <Dot color={project.colour} />}
              <Text variant="caption" color="textSecondary" style={styles.fill}>
                {caption}
              </Text>
            </View>
          </View>
        </Touchable>
        {estimateMin !== null && (
          <Chip
            icon="watch"
            label={formatDuration(estimateMin)}
            aria-label={t('planning.choose.editEstimate', {
              title,
              duration: formatDuration(estimateMin),
            })}
            onPress={onEditEstimate}
          />
        )}
      </View>
      {isSelected && estimateMin === null && (
        <ChipRow style={styles.presets}>
          {ESTIMATE_PRESETS_MIN.map((presetMin) => (
            <Chip
              key={presetMin}
              variant="muted"
              label={formatDuration(presetMin)}
              aria-label={t('planning.choose.setEstimate', {
                title,
                duration: formatDuration(presetMin),
              })}
              onPress={() => onSetEstimate(presetMin)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingRight: ROW_PADDING },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: ROW_PADDING,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  presets: {
    marginTop: -SPACING.xs,
    marginBottom: SPACING.sm,
    marginLeft: ROW_PADDING + CHECKBOX_SIZE + SPACING.md,
  },
});
