import { getVisibleTask, pauseSession, resumeSession, type FocusSession } from '@nowlane/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EnterTransition } from '../../components/EnterTransition';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { navigationRef } from '../../config/navigationRef';
import { t } from '../../i18n';
import { useAccountQuery } from '../../store/hooks';
import { BORDER_WIDTH, RADII, SPACING, useTheme } from '../../theme';
import { useCommit } from '../undo/useCommit';
import { useTimerDisplay, useTimerPhase } from './useTimer';

export const TIMER_PILL_HEIGHT = 46;

/** The minimised timer. */
export function TimerPill({ session }: { session: FocusSession }): ReactNode {
  const { colors, floatingShadow } = useTheme();
  const commit = useCommit();
  const { digits, progress, color, digitColor } = useTimerDisplay(session);
  const isForgotten = useTimerPhase(session) === 'forgotten';
  const taskTitle = useAccountQuery(({ rows }) => getVisibleTask(rows, session.taskId)?.title);
  const sessionTitle = (session.kind === 'work' && taskTitle) || t(`focus.kinds.${session.kind}`);
  const title = isForgotten ? t('focus.forgotten.title') : sessionTitle;

  return (
    <EnterTransition
      offsetY={SPACING.md}
      style={[
        styles.pill,
        {
          backgroundColor: colors.surface,
          borderColor: colors.accentBorder,
          boxShadow: floatingShadow,
        },
      ]}
    >
      <Touchable
        aria-label={t('focus.timer.open', { title: isForgotten ? title : `${digits} ${title}` })}
        onPress={() => navigationRef.navigate('Focus', undefined, { pop: true })}
        style={styles.body}
      >
        {isForgotten ? (
          <Icon name="clock" color="warning" />
        ) : (
          <>
            <ProgressRing progress={progress} size={22} strokeWidth={3} color={colors[color]} />
            <Text
              variant="button"
              color={digitColor}
              maxFontSizeMultiplier={1.4}
              style={styles.digits}
            >
              {digits}
            </Text>
          </>
        )}
        <Text
          variant="label"
          color={isForgotten ? 'text' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {isForgotten && <Icon name="chevron-right" color="textSecondary" style={styles.chevron} />}
      </Touchable>
      {!isForgotten && (
        <IconButton
          variant="plain"
          color="text"
          iconSize={18}
          icon={session.pausedAt ? 'play' : 'pause'}
          label={t(session.pausedAt ? 'focus.actions.resumeTimer' : 'focus.actions.pauseTimer')}
          onPress={() => commit(session.pausedAt ? resumeSession : pauseSession)}
        />
      )}
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: '100%',
    maxWidth: 440,
    height: TIMER_PILL_HEIGHT,
    flexDirection: 'row',
    paddingRight: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTH,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.full,
  },
  digits: { fontVariant: ['tabular-nums'] },
  title: { flex: 1 },
  chevron: { marginRight: SPACING.sm },
});
