import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReturnHome } from '@/components/app/return-home';
import { LocationNotice } from '@/components/home/location-notice';
import { CurrentStepCard } from '@/components/tasks/current-step-card';
import { ListenButton } from '@/components/tasks/listen-button';
import { RefusalNotice } from '@/components/tasks/outbox-notices';
import { ProofStatus } from '@/components/tasks/proof-status';
import { SafetySheet } from '@/components/tasks/safety-sheet';
import { StepAction } from '@/components/tasks/step-action';
import { StepList } from '@/components/tasks/step-list';
import { TaskPoints } from '@/components/tasks/task-points';
import { UnfinishedSheet } from '@/components/tasks/unfinished-sheet';
import { AppBar } from '@/components/ui/app-bar';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SheetButton } from '@/components/ui/sheet-button';
import { Text } from '@/components/ui/text';
import { getCurrentStep } from '@/domain/task-steps';
import { useActiveTask } from '@/hooks/use-outbox';
import { getTaskSupportRoute } from '@/lib/routes';

export default function ActiveTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const progress = useActiveTask();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const step = progress && getCurrentStep(progress.task.steps);
  if (!progress || !step) return <ReturnHome />;

  const { task, unsentProof, unsentStepIndexes } = progress;
  const safetyButton = (
    <SheetButton
      variant="plain"
      icon="safety"
      label={t('safety.label')}
      renderSheet={(closeSheet) => <SafetySheet task={task} onClose={closeSheet} />}
    />
  );

  return (
    <Screen
      header={<AppBar title={t('active.title')} accessory={safetyButton} />}
      footer={
        <>
          <ProofStatus progress={progress} />
          {unsentProof === null && <StepAction task={task} step={step} />}
        </>
      }
    >
      <Column gap="cards">
        <RefusalNotice />
        {task.proofType === 'photo' && <LocationNotice />}
        <CurrentStepCard task={task} step={step} />
        <Row wraps>
          <Button
            grows
            variant="outline"
            icon="support"
            label={t('support.title')}
            onPress={() => router.navigate(getTaskSupportRoute(task.id))}
          />
          {step.index > 0 && unsentProof === null && (
            <SheetButton
              grows
              variant="outline"
              icon="warning"
              label={t('active.unfinished')}
              renderSheet={(closeSheet) => <UnfinishedSheet task={task} onClose={closeSheet} />}
            />
          )}
        </Row>
        <Column>
          <Row isSpread>
            <Text role="heading" variant="title">
              {t('task.steps')}
            </Text>
            <ListenButton task={task} />
          </Row>
          <StepList task={task} currentIndex={step.index} unsentIndexes={unsentStepIndexes} />
        </Column>
        <TaskPoints task={task} />
      </Column>
    </Screen>
  );
}
