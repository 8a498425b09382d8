import { runInSlices } from './runInSlices';

const STEP_COUNT = 4;

let elapsedMilliseconds;
beforeEach(() => {
  elapsedMilliseconds = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMilliseconds);
});
afterEach(() => jest.restoreAllMocks());

/** Each step takes longer than a slice on the mocked clock. */
function* runSlowTask() {
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    elapsedMilliseconds += 20;
    yield step / STEP_COUNT;
  }
  return 'result';
}

test('progress is reported after each slice', async () => {
  const onProgress = jest.fn();
  await runInSlices(runSlowTask(), { signal: new AbortController().signal, onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('an abort from the event loop stops the task between slices', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  expect(await runInSlices(runSlowTask(), { signal: controller.signal, onProgress: jest.fn() })).toBeNull();
});
