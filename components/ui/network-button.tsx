import type { ReactNode } from 'react';

import { useIsConnected } from '@/context/network';

import { Button, type ButtonProps } from './button';

/** A button that is disabled with no network. The screen's offline banner gives the reason. */
export function NetworkButton({ isDisabled, ...buttonProps }: ButtonProps): ReactNode {
  const isConnected = useIsConnected();
  return <Button {...buttonProps} isDisabled={isDisabled || !isConnected} />;
}
