import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/paged-list';
import { ScreenFrame } from '@/components/ui/screen';
import { usePagedList } from '@/hooks/use-paged-list';
import { queryQueue, type QueueItems, type QueueName } from '@/lib/api/queues';

type Props<Name extends QueueName> = {
  name: Name;
  firstPageSize?: number;
  renderItem(item: QueueItems[Name]): ReactElement;
};

export function QueueScreen<Name extends QueueName>({
  name,
  firstPageSize,
  renderItem,
}: Props<Name>): ReactNode {
  const { t } = useTranslation();
  const queueQuery = usePagedList(queryQueue(name), firstPageSize);
  const textKey: `queues.${QueueName}` = `queues.${name}`;
  return (
    <ScreenFrame title={t(`${textKey}.title`)}>
      <PagedList
        query={queueQuery}
        renderItem={renderItem}
        emptyIcon="success"
        emptyText={t(`${textKey}.empty`)}
      />
    </ScreenFrame>
  );
}
