import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/option-group';
import { useFormatters } from '@/context/language';
import { CITY_IDS, type CityId } from '@/domain/cities';
import { TASK_TYPES, type TaskType } from '@/domain/task';

export function useCityOptions(): Option<CityId>[] {
  const { formatCity } = useFormatters();
  return CITY_IDS.map((value) => ({ value, label: formatCity(value) }));
}

export function useTaskTypeOptions(): Option<TaskType>[] {
  const { t } = useTranslation();
  return TASK_TYPES.map((value) => ({
    value,
    icon: value,
    label: t(`taskTypes.${value}`),
    description: t(`taskTypeHints.${value}`),
  }));
}
