import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/menu-row';
import { Sheet } from '@/components/ui/sheet';
import { mayHoldGoods, type Task } from '@/domain/task';
import { useOpenUrl } from '@/hooks/use-open-url';
import { getTaskSupportRoute } from '@/lib/routes';

import { SkipForm } from './skip-form';

const EMERGENCY_URL = 'tel:112';

export function SafetySheet({ task, onClose }: { task: Task; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isLeaving, setIsLeaving] = useState(false);

  function openSupport(): void {
    onClose();
    router.navigate(getTaskSupportRoute(task.id));
  }

  if (isLeaving) {
    return (
      <Sheet title={t('skip.leaveTitle')} description={t('skip.noPenalty')} onClose={onClose}>
        <SkipForm
          taskId={task.id}
          confirmLabel={t('skip.confirmLeave')}
          mayHoldGoods={mayHoldGoods(task)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('safety.title')} onClose={onClose}>
      <ListCard>
        <MenuRow
          icon="signOut"
          tone="warning"
          title={t('safety.leave')}
          description={t('safety.leaveHint')}
          onPress={() => setIsLeaving(true)}
        />
        <MenuRow
          icon="phone"
          tone="danger"
          title={t('safety.emergency')}
          description={t('safety.emergencyHint')}
          onPress={() => openUrl(EMERGENCY_URL)}
        />
        <MenuRow
          icon="support"
          title={t('support.title')}
          description={t('safety.supportHint')}
          onPress={openSupport}
        />
      </ListCard>
    </Sheet>
  );
}
