import { expect, it } from 'vitest';
import { addProjectMember, TestAccount } from '../testing';
import { isProAssignment } from '.';

it('requires Pro only when the owner of a project assigns to another member', () => {
  const account = new TestAccount();
  const { userId: ownerId, personalProjectId: projectId } = account;
  const memberId = addProjectMember(account, projectId);

  function listResults(userId) {
    return [null, ownerId, memberId].map((assigneeId) =>
      isProAssignment({ ...account.context, userId }, { projectId, assigneeId }),
    );
  }
  expect(listResults(ownerId)).toEqual([false, false, true]);
  expect(listResults(memberId)).toEqual([false, false, false]);
});
