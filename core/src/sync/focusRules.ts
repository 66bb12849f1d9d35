import { endSessionAt } from '../focus';
import { compareStrings } from '../rows';
import type { WriteDraft } from './draft';
import { setDerivedFields } from './serverWrites';
import { RELATIONS } from './storedRows';

/** Leaves one running work session per user: each earlier one ends where the next one starts. */
export function endOverlappingSessions(draft: WriteDraft): void {
  const userIds = draft
    .listChangedRows('focusSession')
    .flatMap(({ row }) => RELATIONS.runningWorkSessionsOfUser.getKeys(row));

  for (const userId of new Set(userIds)) {
    const sessions = draft
      .listRelated('runningWorkSessionsOfUser', userId)
      .sort((a, b) => compareStrings(a.startedAt, b.startedAt) || compareStrings(a.id, b.id));
    sessions.forEach((session, index) => {
      const endedAt = sessions[index + 1]?.startedAt;
      if (endedAt)
        setDerivedFields(draft, 'focusSession', session.id, endSessionAt(session, endedAt));
    });
  }
}
