import {useMutation} from '@tanstack/react-query';
import Dialog from './ui/Dialog';

/**
 * A Dialog that runs the optional async `action` and shows its failure. `onDone(result)` runs
 * once the dialog has closed, when iOS allows navigating or opening another modal.
 */
export default function ConfirmDialog({
  action,
  onDone,
  onClose,
  ...dialogProps
}) {
  const mutation = useMutation({mutationFn: async () => action?.(), gcTime: 0});

  function handleHidden() {
    if (mutation.isSuccess) {
      onDone?.(mutation.data);
    }
    mutation.reset();
  }

  return (
    <Dialog
      {...dialogProps}
      needsConnection={Boolean(action)}
      error={mutation.error?.message}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(undefined, {onSuccess: onClose})}
      onClose={() => !mutation.isPending && onClose()}
      onHidden={handleHidden}
    />
  );
}
