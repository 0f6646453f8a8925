import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueueScreen } from '@/components/staff/queue-screen';
import { MenuRow } from '@/components/ui/menu-row';
import { useFormatters } from '@/context/language';
import { getStaffRoute } from '@/lib/routes';

export default function TicketQueueScreen(): ReactNode {
  const { formatDateTime, formatTicket } = useFormatters();
  return (
    <QueueScreen
      name="tickets"
      renderItem={(ticket) => (
        <MenuRow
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
