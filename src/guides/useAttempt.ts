import { useRef, useState } from 'react';
import type { Progress } from '@/src/progress/progress';
import { useProgress } from '@/src/progress/ProgressProvider';
import type { Rewards } from '@/src/progress/rewards';

interface Attempt<Deal, Result> {
  dealt: Deal;
  ending?: { result: Result; rewards: Rewards };
  finish: (result: Result) => void;
  retry: () => void;
}

/** One go at a quiz or a review: dealt afresh at each retry, and recorded once at its end. */
export function useAttempt<Deal, Result>(
  deal: () => Deal,
  record: (progress: Progress, result: Result) => Progress,
): Attempt<Deal, Result> {
  const { update } = useProgress();
  const [dealt, setDealt] = useState(deal);
  const [ending, setEnding] = useState<Attempt<Deal, Result>['ending']>();
  const recorded = useRef<Deal>(null);

  return {
    dealt,
    ending,
    finish(result) {
      if (recorded.current === dealt) return;
      recorded.current = dealt;
      setEnding({ result, rewards: update((progress) => record(progress, result)) });
    },
    retry() {
      setDealt(deal());
      setEnding(undefined);
    },
  };
}
