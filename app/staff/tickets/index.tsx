import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueueScreen } from '@/components/staff/queue-screen';
import { WorkerItemRow } from '@/components/staff/worker-item-row';
import { useFormatters } from '@/context/language';
import { WORKER_ITEM_PAGE_SIZE } from '@/lib/api/page-sizes';
import { getStaffRoute } from '@/lib/routes';

export default function TicketQueueScreen(): ReactNode {
  const { formatDateTime, formatTicket } = useFormatters();
  return (
    <QueueScreen
      name="tickets"
      firstPageSize={WORKER_ITEM_PAGE_SIZE}
      renderItem={(ticket) => (
        <WorkerItemRow
          workerId={ticket.workerId}
          icon="message"
          tone={ticket.topic === 'worker_message' ? 'brand' : 'warning'}
          title={formatTicket(ticket)}
          description={formatDateTime(ticket.createdAt)}
          onPress={() => router.push(getStaffRoute('tickets', ticket.id))}
        />
      )}
    />
  );
}
