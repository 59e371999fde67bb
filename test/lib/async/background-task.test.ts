import { subscribeToAbort } from '@/lib/async/abort';
import { createBackgroundTask } from '@/lib/async/background-task';
import { waitUntil } from '@/test/support/wait-until';

it('merges the requests that arrive during a run into one further run', async () => {
  const runOnce = jest.fn(async () => {});
  const task = createBackgroundTask(runOnce, jest.fn());
  runOnce.mockImplementationOnce(async () => {
    task.requestRun();
    task.requestRun();
  });

  task.requestRun();
  await task.waitUntilIdle();

  expect(runOnce).toHaveBeenCalledTimes(2);
});

it('reports a failed run and does not repeat it', async () => {
  const error = new Error('Injected failure');
  const onError = jest.fn();
  const task = createBackgroundTask(() => Promise.reject(error), onError);

  task.requestRun();
  await task.waitUntilIdle();

  expect(onError.mock.calls).toEqual([[error]]);
});

it('aborts the current run and starts no other once stopped', async () => {
  const runOnce = jest.fn(
    (signal: AbortSignal) => new Promise<void>((resolve) => subscribeToAbort(signal, resolve)),
  );
  const task = createBackgroundTask(runOnce, jest.fn());
  task.requestRun();
  await waitUntil(() => runOnce.mock.calls.length > 0);

  await task.stopTask();
  task.requestRun();
  await task.waitUntilIdle();

  expect(runOnce).toHaveBeenCalledTimes(1);
});
