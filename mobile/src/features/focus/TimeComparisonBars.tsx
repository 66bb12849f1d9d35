import type { TimeComparison } from '@nowlane/core';
import type { ReactNode } from 'react';
import { LabeledBar } from '../../components/LabeledBar';
import { t, useFormatter } from '../../i18n';
import { useTheme } from '../../theme';

/** Planned and actual time as two bars on one scale. */
export function TimeComparisonBars({ plannedSec, actualSec }: TimeComparison): ReactNode {
  const { colors } = useTheme();
  const { formatLongDuration } = useFormatter();
  const maxSec = Math.max(plannedSec, actualSec);
  return (
    <>
      <LabeledBar
        label={t('focus.summary.planned')}
        value={formatLongDuration(plannedSec / 60)}
        progress={plannedSec / maxSec}
        color={colors.accentBorder}
      />
      <LabeledBar
        label={t('focus.summary.actual')}
        value={actualSec < 60 ? t('focus.summary.underMinute') : formatLongDuration(actualSec / 60)}
        progress={actualSec / maxSec}
      />
    </>
  );
}
