import { getRow, listSeriesTasks, type DayPlan, type EstimateFactor } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InlineButton } from '../../components/InlineButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { t, useFormatter } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { SPACING } from '../../theme';
import { abbreviateTitle } from '../tasks/taskLabels';
import { UnscheduledList } from './UnscheduledList';

/** More notes would crowd out the timeline, whose blocks each show their own extra time. */
const MAX_FACTOR_NOTE_COUNT = 2;

function FactorNote({ scope, scopeId, value }: EstimateFactor): ReactNode {
  const { locale } = useFormatter();
  const name = useAccountQuery(({ rows }) =>
    scope === 'project'
      ? getRow(rows, 'project', scopeId)?.name
      : listSeriesTasks(rows, scopeId).at(-1)?.title,
  );
  return (
    <Text variant="caption" color="textSecondary">
      {t(value > 1 ? 'planning.capacity.slower' : 'planning.capacity.faster', {
        name: abbreviateTitle(name ?? ''),
        factor: value.toLocaleString(locale),
      })}
    </Text>
  );
}

/** Says which learned estimates the plan uses, and what did not fit. */
export function ScheduleNotes({ plan: { factors, unscheduled } }: { plan: DayPlan }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('planning.schedule.unscheduled', { count: unscheduled.length });
  return (
    <>
      {factors.slice(0, MAX_FACTOR_NOTE_COUNT).map((factor) => (
        <FactorNote key={factor.scopeId} {...factor} />
      ))}
      {unscheduled.length > 0 && (
        <InlineButton label={title} onPress={() => setIsSheetOpen(true)} style={styles.button} />
      )}
      <Sheet
        visible={isSheetOpen}
        title={title}
        subtitle={t('planning.schedule.unscheduledHint')}
        onClose={() => setIsSheetOpen(false)}
      >
        <UnscheduledList items={unscheduled} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
});
