import {
  createContext,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useProvided } from '@/src/hooks/useProvided';
import { useServices } from '@/src/services/ServicesContext';
import { finishOnboarding, FRESH_PROGRESS, resetProgress, type Progress } from './progress';
import { rewardsBetween, type Rewards } from './rewards';
import { createProgressWriter, readProgress, type ReadProblem } from './storedProgress';

type Rule = (progress: Progress) => Progress;

interface ProgressValue {
  progress: Progress;
  /** Unless it is `read`, changes stay in memory and the stored record is left as it is. */
  status: 'loading' | 'read' | ReadProblem;
  saveFailed: boolean;
  /** Applies a rule, saves the result and returns what it earned. */
  update: (rule: Rule) => Rewards;
  /** The only way to replace a record that could not be read. */
  reset: () => void;
  /** Tries the failed read or save again. */
  retry: () => void;
}

const ProgressContext = createContext<ProgressValue | null>(null);

export function ProgressProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useServices();
  const [write] = useState(() => createProgressWriter(storage));
  const [progress, setProgress] = useState(FRESH_PROGRESS);
  const [status, setStatus] = useState<ProgressValue['status']>('loading');
  const [saveFailed, setSaveFailed] = useState(false);
  // Two updates between two renders must each start from the one before.
  const latest = useRef(progress);
  // What is done while the record can't be read is done again on it, if it is read after all.
  const unsaved = useRef<Rule[]>([]);

  const hold = useCallback((next: Progress) => {
    latest.current = next;
    setProgress(next);
  }, []);

  const save = useCallback(() => {
    write(latest.current).then(
      () => setSaveFailed(false),
      () => setSaveFailed(true),
    );
  }, [write]);

  const load = useCallback(() => {
    void readProgress(storage).then((result) => {
      if ('problem' in result) {
        hold(finishOnboarding(latest.current));
        return setStatus(result.problem);
      }
      hold(unsaved.current.reduce((stored, rule) => rule(stored), result.progress));
      setStatus('read');
      if (unsaved.current.length > 0) save();
    });
  }, [hold, save, storage]);

  useEffect(load, [load]);

  function update(rule: Rule): Rewards {
    const before = latest.current;
    hold(rule(before));
    if (status === 'read') save();
    else unsaved.current.push(rule);
    return rewardsBetween(before, latest.current);
  }

  function reset(): void {
    hold(resetProgress(latest.current));
    setStatus('read');
    save();
  }

  const retry = status === 'read' ? save : load;
  return (
    <ProgressContext value={{ progress, status, saveFailed, update, reset, retry }}>
      {children}
    </ProgressContext>
  );
}

export function useProgress(): ProgressValue {
  return useProvided(ProgressContext);
}
