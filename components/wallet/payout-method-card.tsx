import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { QueryView } from '@/components/ui/query-view';
import { useFormatters } from '@/context/language';
import { requireData } from '@/hooks/query-state';
import { useDocument } from '@/hooks/use-listener';
import { joinDetails } from '@/lib/formatters';

export function PayoutMethodCard({ methodId }: { methodId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPayoutMethod } = useFormatters();
  const methodQuery = requireData(useDocument('payoutMethods', methodId));
  return (
    <QueryView query={methodQuery} skeletonRowCount={1}>
      {(method) => (
        <ListCard>
          <MenuRow
            icon={method.kind}
            title={formatPayoutMethod(method)}
            description={
              method.kind === 'upi'
                ? t('payoutKinds.upi')
                : joinDetails(method.holderName, method.ifsc)
            }
          />
        </ListCard>
      )}
    </QueryView>
  );
}
