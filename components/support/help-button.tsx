import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { SheetButton } from '@/components/ui/sheet-button';

import { ContactCard } from './contact-card';

/** The support contact, for screens from which the Profile tab cannot be reached. */
export function HelpButton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetButton
      variant="plain"
      icon="support"
      label={t('support.help')}
      renderSheet={(closeSheet) => (
        <Sheet title={t('support.contact')} onClose={closeSheet}>
          <ContactCard />
          {children}
        </Sheet>
      )}
    />
  );
}
