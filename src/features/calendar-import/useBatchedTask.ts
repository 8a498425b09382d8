import { useCallback, useEffect, useRef, useState } from 'react';

import type { BatchedTask } from '../../domain/calendar-file/batchedTask';
import { runInSlices } from './runInSlices';

export type TaskRunner = {
  /** Null while idle, and for a task that finishes in its first slice. */
  progress: number | null;
  /** Resolves to null when a later task or unmounting cancels this one. */
  runTask: <Result>(task: BatchedTask<Result>) => Promise<Result | null>;
};

/** Rounding limits a task to this many renders. */
const PROGRESS_STEP_COUNT = 50;

export function useBatchedTask(): TaskRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask = useCallback(<Result>(task: BatchedTask<Result>): Promise<Result | null> => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (share: number): void =>
      setProgress(Math.floor(share * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    return runInSlices(task, { signal, onProgress }).finally(() => {
      if (!signal.aborted) setProgress(null);
    });
  }, []);

  return { progress, runTask };
}
