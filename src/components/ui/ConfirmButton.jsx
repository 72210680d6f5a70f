import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from './Button';
import { ConfirmDialog } from './modals/ConfirmDialog';

/** A button that shows `dialog`, the props of a `ConfirmDialog`, and spins while the async `onConfirm` runs. */
export function ConfirmButton({ dialog, onConfirm, ...buttonProps }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [runAction, isPending] = useAsyncAction(onConfirm);
  return (
    <>
      <Button {...buttonProps} isLoading={isPending} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        {...dialog}
        isVisible={isConfirming}
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
