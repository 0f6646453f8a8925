import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useDialPhone } from '@/hooks/use-open-url';

type Props = { label: string; phone: string; grows?: boolean };

export function CallButton({ phone, ...buttonProps }: Props): ReactNode {
  const dialPhone = useDialPhone();
  return (
    <Button {...buttonProps} variant="secondary" icon="phone" onPress={() => dialPhone(phone)} />
  );
}
