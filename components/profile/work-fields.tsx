import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCityOptions, useTaskTypeOptions } from '@/components/tasks/task-options';
import { ChoiceField, MultiChoiceField } from '@/components/ui/choice-field';
import { VEHICLES, type Worker } from '@/domain/worker';

export type WorkValues = Pick<Worker, 'city' | 'skills' | 'vehicle'>;

export function getWorkValues({ city, skills, vehicle }: WorkValues): WorkValues {
  return { city, skills, vehicle };
}

/** The city, skills and vehicle fields of the enclosing `FormProvider`. */
export function WorkFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<WorkValues>();
  const cityOptions = useCityOptions();
  const skillOptions = useTaskTypeOptions();
  return (
    <>
      <ChoiceField
        control={control}
        name="city"
        variant="chip"
        label={t('profile.city')}
        options={cityOptions}
      />
      <MultiChoiceField
        control={control}
        name="skills"
        label={t('profile.skills')}
        hint={t('profile.skillsHint')}
        emptyError="skills_required"
        options={skillOptions}
      />
      <ChoiceField
        control={control}
        name="vehicle"
        variant="chip"
        label={t('profile.vehicle')}
        options={VEHICLES.map((value) => ({ value, label: t(`vehicles.${value}`) }))}
      />
    </>
  );
}
