import { createContext, type ReactNode, use } from 'react';
import { Modal } from 'react-native';

type Props = { children: ReactNode; onBackPress(): void };

const IsInModalContext = createContext(false);

/**
 * A native modal, or nothing more when it is already inside one. iOS blocks all touches after two
 * stacked modals close together, so a flow of several sheets swaps them inside one `ModalHost`.
 */
export function ModalHost({ children, onBackPress }: Props): ReactNode {
  if (use(IsInModalContext)) return children;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onBackPress}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}
