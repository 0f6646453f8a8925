import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useTaskOutcome } from '@/components/tasks/task-outcome';
import { Notice } from '@/components/ui/notice';
import { useWorkerSession } from '@/context/worker-session';
import { getLastEventTime, type Task } from '@/domain/task';
import { usePersistedStore } from '@/hooks/use-persisted-store';
import { getTaskOutcomeRoute } from '@/lib/routes';
import type { PersistedStore } from '@/lib/storage';

type Props = { task: Task; store: PersistedStore<{ dismissedEventMs: number }> };

function DismissibleOutcome({ task, store }: Props): ReactNode {
  const { t } = useTranslation();
  const outcome = useTaskOutcome(task);
  const { dismissedEventMs } = useStore(store);
  const eventMs = getLastEventTime(task).getTime();
  if (outcome === null || eventMs <= dismissedEventMs) return null;

  const detailsAction = {
    label: t('home.viewDetails'),
    onPress: () => router.navigate(getTaskOutcomeRoute(task.id)),
  };
  return (
    <Notice
      {...outcome}
      action={task.status === 'completed' ? undefined : detailsAction}
      onDismiss={() => store.updateState({ dismissedEventMs: eventMs })}
    />
  );
}

/** Reports how the latest task ended, until the worker dismisses it. */
export function OutcomeNotice(): ReactNode {
  const { latestTask } = useWorkerSession();
  const { data: store } = usePersistedStore('outcome', { dismissedEventMs: 0 });
  return latestTask && store && <DismissibleOutcome task={latestTask} store={store} />;
}
