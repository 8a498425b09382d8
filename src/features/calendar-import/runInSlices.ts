import type { BatchedTask } from '../../domain/calendar-file/batchedTask';

/** Less than one frame at 60 Hz. */
const SLICE_MILLISECONDS = 12;

type SliceOptions = { signal: AbortSignal; onProgress: (progress: number) => void };

/** Returns to the event loop between slices, so touches and rendering continue. Resolves to null once aborted. */
export async function runInSlices<Result>(
  task: BatchedTask<Result>,
  { signal, onProgress }: SliceOptions,
): Promise<Result | null> {
  while (!signal.aborted) {
    const sliceEnd = performance.now() + SLICE_MILLISECONDS;
    let step = task.next();
    while (!step.done && performance.now() < sliceEnd) step = task.next();
    if (step.done) return step.value;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return null;
}
