import { type ReactNode, useState } from 'react';

import { Button, type ButtonProps } from './button';

type Props = Omit<ButtonProps, 'onPress'> & { renderSheet(closeSheet: () => void): ReactNode };

/** A button that opens a sheet. */
export function SheetButton({ renderSheet, ...buttonProps }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
