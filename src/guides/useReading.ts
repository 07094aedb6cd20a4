import { useEffect, useEffectEvent, useState } from 'react';
import { completeGuide, recordStep } from '@/src/progress/learning';
import { useProgress } from '@/src/progress/ProgressProvider';
import type { Rewards } from '@/src/progress/rewards';
import type { Guide } from './guide';

interface Reading {
  index: number;
  turnTo: (index: number) => void;
  /** Set once reaching the last step has earned something. */
  rewards?: Rewards;
}

/** The reader's place in a guide, saved at each step. Reaching the last one completes the guide. */
export function useReading(guide: Guide, firstIndex: number): Reading {
  const { update } = useProgress();
  const [index, setIndex] = useState(firstIndex);
  const [rewards, setRewards] = useState<Rewards>();

  const savePlace = useEffectEvent((step: number) =>
    update((progress) => recordStep(progress, guide.id, step)),
  );
  useEffect(() => {
    savePlace(index);
  }, [index]);

  function turnTo(step: number): void {
    setIndex(step);
    if (step < guide.steps.length - 1) return;
    const earned = update((progress) => completeGuide(progress, guide.id, new Date()));
    if (earned.xp > 0) setRewards(earned);
  }

  return { index, turnTo, rewards };
}
