import { correctSession, deleteSession, type FocusSession } from '@nowlane/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DurationSheet } from '../../components/DurationSheet';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { t, useFormatter } from '../../i18n';
import { SPACING } from '../../theme';
import { useCommit } from '../undo/useCommit';

type SessionsSheetProps = { sessions: readonly FocusSession[]; onClose: () => void };

/** Lists recorded sessions, which can be corrected or deleted. */
export function SessionsSheet({ sessions, onClose }: SessionsSheetProps): ReactNode {
  const commit = useCommit();
  const { formatDateTime, formatLongDuration } = useFormatter();
  const [editedSession, setEditedSession] = useState<FocusSession | null>(null);

  function formatLength({ actualSec, overtimeSec }: FocusSession): string {
    const duration = formatLongDuration(actualSec / 60);
    if (overtimeSec < 60) return duration;
    const overtime = formatLongDuration(overtimeSec / 60);
    return t('focus.sessions.withOvertime', { duration, overtime });
  }

  return (
    <Sheet
      visible
      title={t('focus.sessions.sheetTitle')}
      subtitle={t('focus.sessions.hint')}
      onClose={onClose}
    >
      {sessions.map((session) => (
        <View key={session.id} style={styles.row}>
          <SheetRow
            icon="clock"
            title={formatLength(session)}
            subtitle={formatDateTime(session.startedAt)}
            onPress={() => setEditedSession(session)}
            style={styles.session}
          />
          <IconButton
            variant="plain"
            icon="trash-2"
            iconSize={18}
            label={t('focus.sessions.delete', { time: formatDateTime(session.startedAt) })}
            onPress={() =>
              commit((context) => deleteSession(context, session.id), {
                message: t('focus.sessions.deleted'),
              })
            }
          />
        </View>
      ))}
      {editedSession && (
        <DurationSheet
          visible
          title={t('focus.sessions.length')}
          value={Math.round(editedSession.actualSec / 60)}
          onChange={(lengthMin) =>
            commit((context) => correctSession(context, editedSession.id, lengthMin * 60), {
              message: t('focus.sessions.corrected'),
            })
          }
          onClose={() => setEditedSession(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginRight: -SPACING.md },
  session: { flex: 1 },
});
