import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Row } from '@/components/ui/layout';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/context/language';
import { getAccountState, hasProfileDetails, type Worker } from '@/domain/worker';
import { formatPhone } from '@/lib/formatters';

import { ACCOUNT_STATE_STYLES } from './account-status';

type Props = { worker: Worker };

export function WorkerSummary({ worker }: Props): ReactNode {
  const { t } = useTranslation();
  const state = getAccountState(worker);
  return (
    <Row gap="gutter">
      <Avatar name={worker.name} size={64} />
      <Column grows gap="tight">
        {worker.name !== null && <Text variant="appBar">{worker.name}</Text>}
        <Row wraps>
          <Text color="secondaryText">{formatPhone(worker.phone)}</Text>
          <Tag label={t(`status.${state}.tag`)} tone={ACCOUNT_STATE_STYLES[state].tone} />
        </Row>
      </Column>
    </Row>
  );
}

export function WorkerDetails({ worker }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatCity } = useFormatters();
  if (!hasProfileDetails(worker)) return null;
  return (
    <ListCard>
      <DetailRow label={t('profile.dob')}>{formatDate(worker.dob)}</DetailRow>
      <DetailRow label={t('profile.city')}>{formatCity(worker.city)}</DetailRow>
      <DetailRow label={t('profile.vehicle')}>{t(`vehicles.${worker.vehicle}`)}</DetailRow>
      <DetailRow label={t('profile.skills')}>
        {worker.skills.map((skill) => t(`taskTypes.${skill}`)).join(', ')}
      </DetailRow>
    </ListCard>
  );
}
