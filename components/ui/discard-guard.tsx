import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet } from './sheet';

/** Asks before the user leaves a screen that has unsaved input. */
export function DiscardGuard({ hasInput }: { hasInput: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasInput, ({ data }) => setBlockedAction(data.action));
  if (blockedAction === null) return null;

  const closeSheet = (): void => setBlockedAction(null);
  return (
    <Sheet
      title={t('common.discardTitle')}
      description={t('common.discardText')}
      onClose={closeSheet}
      footer={
        <>
          <Button label={t('common.keepEditing')} onPress={closeSheet} />
          <Button
            variant="danger"
            label={t('common.discard')}
            onPress={() => navigation.dispatch(blockedAction)}
          />
        </>
      }
    />
  );
}
