import { type ReactNode, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCityOptions, useTaskTypeOptions } from '@/components/tasks/task-options';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChoiceField } from '@/components/ui/choice-field';
import { ErrorNotice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { isInCity } from '@/domain/cities';
import { parseCoordinates, parseShortText } from '@/domain/parsers';
import { hasDropPoint, type PointName } from '@/domain/task';
import { useCurrentPosition } from '@/hooks/use-current-position';

import { formatCoordinates, type TaskValues } from './task-values';

function PointFields({ name, title }: { name: PointName; title: string }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<TaskValues>();
  const currentPosition = useCurrentPosition();

  function fillCurrentPosition(): void {
    currentPosition.mutate(undefined, {
      onSuccess: (position) =>
        setValue(`${name}.coordinates`, formatCoordinates(position), {
          shouldDirty: true,
          shouldValidate: true,
        }),
    });
  }

  return (
    <Card>
      <TextField
        control={control}
        name={`${name}.label`}
        label={t('newTask.address', { point: title })}
        hint={t('newTask.addressHint')}
        parser={parseShortText}
        autoComplete="off"
        hasNextField
      />
      <TextField
        control={control}
        name={`${name}.coordinates`}
        label={t('newTask.coordinates', { point: title })}
        hint={t('newTask.coordinatesHint')}
        parser={parseCoordinates}
        getValueError={(point) =>
          isInCity(getValues('city'), point) ? null : 'point_outside_city'
        }
        autoCapitalize="none"
        autoComplete="off"
      />
      <ErrorNotice error={currentPosition.error} />
      <Button
        variant="secondary"
        icon="currentLocation"
        label={t('newTask.useLocation')}
        accessibleName={`${title}: ${t('newTask.useLocation')}`}
        isLoading={currentPosition.isPending}
        onPress={fillCurrentPosition}
      />
    </Card>
  );
}

export function LocationFields(): ReactNode {
  const { t } = useTranslation();
  const { control, clearErrors } = useFormContext<TaskValues>();
  const hasDrop = hasDropPoint(useWatch({ control, name: 'type' }));
  const typeOptions = useTaskTypeOptions();
  const cityOptions = useCityOptions();

  // A point outside the city can be corrected by changing the city.
  const city = useWatch({ control, name: 'city' });
  useEffect(() => clearErrors(['pickup.coordinates', 'drop.coordinates']), [city, clearErrors]);

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        variant="chip"
        label={t('newTask.type')}
        options={typeOptions}
      />
      <ChoiceField
        control={control}
        name="city"
        variant="chip"
        label={t('profile.city')}
        options={cityOptions}
      />
      <PointFields name="pickup" title={hasDrop ? t('task.pickup') : t('task.location')} />
      {hasDrop && <PointFields name="drop" title={t('task.drop')} />}
    </>
  );
}
