import { impactAsync } from 'expo-haptics';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { CodeField, type CodeValues } from '@/components/ui/code-field';
import { ErrorNotice } from '@/components/ui/notice';
import { SheetButton } from '@/components/ui/sheet-button';
import type { Step, Task } from '@/domain/task';
import { useQueueAction, useQueueCodeProof } from '@/hooks/use-task-actions';

import { ProofCamera } from './proof-camera';

type Props = { task: Task; step: Step };

// The next step's button appears at the same position, and a completed step cannot be undone.
const DEBOUNCE_MS = 400;

function CodeProofForm({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<CodeValues>({ defaultValues: { code: '' } });
  const queueProof = useQueueCodeProof(taskId);
  return (
    <>
      <CodeField control={control} label={t('active.codeLabel')} />
      <ErrorNotice error={queueProof.error} />
      <Button
        label={t('active.submitCode')}
        isLoading={queueProof.isPending}
        onPress={handleSubmit(({ code }) => queueProof.mutate(code))}
      />
    </>
  );
}

function CompleteStepButton({ task, step }: Props): ReactNode {
  const { t } = useTranslation();
  const queueAction = useQueueAction(task.id);

  const [isDebouncing, setIsDebouncing] = useState(false);

  useEffect(() => {
    if (!isDebouncing) return;
    const timer = setTimeout(() => setIsDebouncing(false), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDebouncing]);

  function completeStep(): void {
    setIsDebouncing(true);
    void impactAsync();
    queueAction.mutate({ kind: 'step', stepIndex: step.index });
  }

  return (
    <>
      <ErrorNotice error={queueAction.error} />
      <Button
        icon="check"
        label={step.kind === 'arrive' ? t('active.arrived') : t('active.done')}
        isLoading={queueAction.isPending || isDebouncing}
        onPress={completeStep}
      />
    </>
  );
}

/** The control that completes `step`. */
export function StepAction({ task, step }: Props): ReactNode {
  const { t } = useTranslation();
  if (step.kind !== 'proof') return <CompleteStepButton task={task} step={step} />;
  if (task.proofType === 'code') return <CodeProofForm taskId={task.id} />;
  return (
    <SheetButton
      icon="photo"
      label={t('active.openCamera')}
      renderSheet={(closeCamera) => (
        <ProofCamera taskId={task.id} unfinishedReason={null} onClose={closeCamera} />
      )}
    />
  );
}
