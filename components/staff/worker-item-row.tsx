import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/menu-row';
import { useDocument } from '@/hooks/use-listener';
import { joinDetails } from '@/lib/formatters';

type Props = ComponentProps<typeof MenuRow> & { workerId: string };

/** A queue row whose description starts with the name of its worker. */
export function WorkerItemRow({ workerId, description, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: worker } = useDocument('workers', workerId);
  const workerName = worker === null ? t('staff.deletedWorker') : worker?.name;
  return <MenuRow {...rowProps} description={joinDetails(workerName, description)} />;
}
