import { useState } from 'react';

/** Resolves to whether it succeeded, and never rejects. */
export type Action = () => Promise<boolean>;

/** Returns whether an action is pending, and a function that runs one at a time and then calls `onSuccess`. */
export function usePendingAction(onSuccess: () => void): [boolean, (action: Action) => Promise<void>] {
  const [isPending, setIsPending] = useState(false);

  async function runAction(action: Action): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    const hasSucceeded = await action();
    setIsPending(false);
    if (hasSucceeded) onSuccess();
  }

  return [isPending, runAction];
}
