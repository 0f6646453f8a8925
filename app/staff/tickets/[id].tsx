import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AdjustButton } from '@/components/staff/adjust-button';
import { WorkerCard } from '@/components/staff/worker-card';
import { TicketThread } from '@/components/support/ticket-thread';
import { TaskRow } from '@/components/tasks/task-row';
import { ListCard } from '@/components/ui/card';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Column } from '@/components/ui/layout';
import { NetworkButton } from '@/components/ui/network-button';
import { QueryScreen, QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { parseMessage } from '@/domain/parsers';
import type { SupportTicket } from '@/domain/support-ticket';
import { requireData } from '@/hooks/query-state';
import { useCallable } from '@/hooks/use-callable';
import { useDocument } from '@/hooks/use-listener';
import { useOpenNextItem } from '@/hooks/use-open-next-item';
import { getStaffRoute } from '@/lib/routes';

function AttachedTask({ taskId, workerId }: { taskId: string; workerId: string }): ReactNode {
  const taskQuery = requireData(useDocument('tasks', taskId));
  return (
    <QueryView query={taskQuery} skeletonRowCount={1}>
      {(task) => (
        <>
          <ListCard>
            <TaskRow task={task} href={getStaffRoute('tasks', taskId)} />
          </ListCard>
          <AdjustButton taskId={taskId} workerId={workerId} />
        </>
      )}
    </QueryView>
  );
}

function TicketDetails({ ticket }: { ticket: SupportTicket }): ReactNode {
  const { t } = useTranslation();
  const { id: ticketId, workerId, taskId } = ticket;
  const { control, handleSubmit, reset } = useForm({ defaultValues: { reply: '' } });
  const { isDirty } = useFormState({ control });
  const openNextItem = useOpenNextItem('tickets', ticketId);
  const closeTicket = useCallable('closeTicket', () => {
    reset();
    return openNextItem(t('staff.ticketClosed'));
  });
  const isOpen = ticket.status === 'open';

  return (
    <Screen
      title={t('staff.ticket')}
      error={closeTicket.error}
      footer={
        isOpen && (
          <NetworkButton
            label={t('staff.closeTicket')}
            isLoading={closeTicket.isPending}
            onPress={handleSubmit(({ reply }) => closeTicket.mutate({ ticketId, reply }))}
          />
        )
      }
    >
      <ListCard>
        <TicketThread ticket={ticket} />
      </ListCard>
      {isOpen && (
        <TextField
          control={control}
          name="reply"
          label={t('staff.reply')}
          parser={parseMessage}
          multiline
        />
      )}
      <Column gap="cards">
        <WorkerCard workerId={workerId} />
        {taskId !== null && <AttachedTask taskId={taskId} workerId={workerId} />}
      </Column>
      <DiscardGuard hasInput={isOpen && isDirty} />
    </Screen>
  );
}

export default function StaffTicketScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const ticketQuery = requireData(useDocument('supportTickets', id));
  return (
    <QueryScreen title={t('staff.ticket')} query={ticketQuery}>
      {(ticket) => <TicketDetails key={id} ticket={ticket} />}
    </QueryScreen>
  );
}
