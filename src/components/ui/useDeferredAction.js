import {useRef} from 'react';

/**
 * Holds an action until a modal has closed, since iOS cannot navigate or present another modal
 * before then. Pass `runDeferredAction` as the modal's `onHidden`.
 */
export function useDeferredAction() {
  const actionRef = useRef(null);

  return {
    deferAction(action) {
      actionRef.current = action;
    },
    runDeferredAction() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}
