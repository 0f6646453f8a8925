import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepList } from '@/components/tasks/step-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice-field';
import { Section } from '@/components/ui/section';
import { Caption } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { parseShortText } from '@/domain/parsers';
import { hasDropPoint, POINT_NAMES } from '@/domain/task';
import { buildSteps, MAX_STEP_COUNT } from '@/domain/task-steps';

import type { TaskValues } from './task-values';

export function StepFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<TaskValues>();
  const [type, proofType] = useWatch({ control, name: ['type', 'proofType'] });
  const { fields, append, remove } = useFieldArray({ control, name: 'customSteps' });
  const templateSteps = buildSteps(type, proofType, []);
  const pointOptions = POINT_NAMES.map((value) => ({ value, label: t(`task.${value}`) }));

  return (
    <Section title={t('task.steps')}>
      <StepList task={{ type, steps: templateSteps }} />
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`customSteps.${index}.text`}
            label={t('newTask.extraStep', { stepNumber: index + 1 })}
            hint={t('newTask.extraStepHint')}
            parser={parseShortText}
            multiline
          />
          {hasDropPoint(type) && (
            <ChoiceField
              control={control}
              name={`customSteps.${index}.point`}
              variant="chip"
              label={t('newTask.stepPoint')}
              options={pointOptions}
            />
          )}
          <Button
            variant="danger"
            icon="delete"
            label={t('newTask.removeStep')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      {templateSteps.length + fields.length < MAX_STEP_COUNT ? (
        <Button
          variant="secondary"
          icon="add"
          label={t('newTask.addStep')}
          onPress={() => append({ text: '', point: 'pickup' })}
        />
      ) : (
        <Caption>{t('errors.too_many_steps')}</Caption>
      )}
    </Section>
  );
}
