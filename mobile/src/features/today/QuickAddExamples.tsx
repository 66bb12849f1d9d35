import { parseAccountText } from '@nowlane/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useAccount } from '../../store/hooks';
import { ROW_PADDING, SPACING } from '../../theme';
import { HighlightedText } from '../quickAdd/HighlightedText';
import { useQuickAdd } from '../quickAdd/useQuickAdd';

const EXAMPLE_NAMES = ['call', 'stretch', 'rent'] as const;

function ExampleRow({ text, projectId }: { text: string; projectId: string | null }): ReactNode {
  const account = useAccount();
  const { openQuickAdd } = useQuickAdd();
  const { tokens } = useMemo(() => parseAccountText(account.getContext(), text), [account, text]);
  return (
    <Touchable
      feedback="highlight"
      onPress={() => openQuickAdd({ text, projectId })}
      style={styles.row}
    >
      <HighlightedText text={text} tokens={tokens} style={styles.text} />
      <Icon name="arrow-up-right" size={16} color="textSecondary" />
    </Touchable>
  );
}

export function QuickAddExamples({ projectId }: { projectId: string | null }): ReactNode {
  return (
    <ListCard>
      {EXAMPLE_NAMES.map((name) => (
        <ExampleRow key={name} text={t(`today.empty.examples.${name}`)} projectId={projectId} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
