import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { QueueScreen } from '@/components/staff/queue-screen';
import { MenuRow } from '@/components/ui/menu-row';
import { useFormatters } from '@/context/language';
import { formatPhone, joinDetails } from '@/lib/formatters';
import { getStaffRoute } from '@/lib/routes';

export default function ProfileQueueScreen(): ReactNode {
  const { formatCity, formatDateTime } = useFormatters();
  return (
    <QueueScreen
      name="profiles"
      renderItem={({ id, name, phone, city, submittedAt }) => (
        <MenuRow
          icon="idCard"
          title={name ?? formatPhone(phone)}
          description={joinDetails(
            city && formatCity(city),
            submittedAt && formatDateTime(submittedAt),
          )}
          onPress={() => router.push(getStaffRoute('profiles', id))}
        />
      )}
    />
  );
}
