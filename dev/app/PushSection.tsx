import { listOpenTasksThrough, toInstant, type PushMessage } from '@nowlane/core';
import { ListCard } from '@nowlane/mobile/src/components/ListCard';
import { ListRow } from '@nowlane/mobile/src/components/ListRow';
import { SectionHeader } from '@nowlane/mobile/src/components/SectionHeader';
import { useServices } from '@nowlane/mobile/src/services/services';
import { useAccount } from '@nowlane/mobile/src/store/hooks';
import type { ReactNode } from 'react';
import { emitScriptedPush } from './fakePush';

export function PushSection(): ReactNode {
  const account = useAccount();
  const { createId } = useServices().environment;

  /** The message is about the first task of Today, if there is one. */
  function buildMessage(topic: 'assignment' | 'reminder'): PushMessage {
    const context = account.getContext();
    const [task] = listOpenTasksThrough(context, context.today);
    const kind = topic === 'reminder' ? topic : 'inbox';
    return {
      topic,
      title: task?.title ?? 'Water the plants',
      alert: { id: createId(), kind, fireAt: toInstant(context.now), taskId: task?.id },
    };
  }

  return (
    <>
      <SectionHeader title="Push" />
      <ListCard>
        <ListRow
          icon="user-check"
          title="Receive an assignment"
          onPress={() => emitScriptedPush('onReceive', buildMessage('assignment'))}
        />
        <ListRow
          icon="bell"
          title="Receive a reminder from another device"
          onPress={() => emitScriptedPush('onReceive', buildMessage('reminder'))}
        />
        <ListRow
          icon="external-link"
          title="Tap an assignment push"
          onPress={() => emitScriptedPush('onOpen', buildMessage('assignment'))}
        />
      </ListCard>
    </>
  );
}
