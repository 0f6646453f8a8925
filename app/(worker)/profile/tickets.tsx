import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TicketThread } from '@/components/support/ticket-thread';
import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { useWorker } from '@/context/worker-session';
import { usePagedList } from '@/hooks/use-paged-list';
import { queryWorkerTickets } from '@/lib/api/support';

export default function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const ticketsQuery = usePagedList(queryWorkerTickets(useWorker().id));
  return (
    <ScreenFrame title={t('support.tickets')}>
      <PagedList
        query={ticketsQuery}
        renderItem={(ticket) => <TicketThread ticket={ticket} />}
        emptyIcon="message"
        emptyText={t('support.noTickets')}
      />
    </ScreenFrame>
  );
}
