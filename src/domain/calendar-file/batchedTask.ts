/** A long computation that can be suspended. Each yielded value is the completed share, from 0 to 1. */
export type BatchedTask<Result> = Generator<number, Result, void>;

const ITEMS_PER_BATCH = 20;

export function* forEachInBatches<Item>(items: readonly Item[], visitItem: (item: Item) => void): BatchedTask<void> {
  for (let index = 0; index < items.length; index += ITEMS_PER_BATCH) {
    items.slice(index, index + ITEMS_PER_BATCH).forEach(visitItem);
    yield index / items.length;
  }
}

/** Maps the progress of `task` to the interval `from`–`to` of an enclosing task. */
export function* scaleProgress<Result>(task: BatchedTask<Result>, from: number, to: number): BatchedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield from + step.value * (to - from);
    step = task.next();
  }
  return step.value;
}

export function runToCompletion<Result>(task: BatchedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
