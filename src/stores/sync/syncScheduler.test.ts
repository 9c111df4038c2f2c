import { SyncScheduler } from './syncScheduler';

const NETWORK_ERROR = new Error('Network Error');

beforeEach(() => {
  jest.setSystemTime(0);
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.mocked(Math.random).mockRestore());

async function startFailingScheduler() {
  const startSeconds: number[] = [];
  const scheduler = new SyncScheduler(async () => {
    startSeconds.push(Date.now() / 1000);
    throw NETWORK_ERROR;
  });
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(0);
  return { scheduler, startSeconds };
}

it('merges the requests made during a run into one more run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const scheduler = new SyncScheduler(task);

  scheduler.requestRun();
  scheduler.requestRun();
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  expect(task).toHaveBeenCalledTimes(2);
});

it('doubles the retry delay up to 30 s', async () => {
  const { startSeconds } = await startFailingScheduler();

  await jest.advanceTimersByTimeAsync(100_000);

  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('defers requestRun to the scheduled retry', async () => {
  const { scheduler, startSeconds } = await startFailingScheduler();

  scheduler.requestRun();

  expect(startSeconds).toEqual([0]);
});

it('skips the retry delay for forceRun', async () => {
  const { scheduler, startSeconds } = await startFailingScheduler();

  scheduler.forceRun();

  expect(startSeconds).toEqual([0, 0]);
});

it('does not retry after stop', async () => {
  const { scheduler, startSeconds } = await startFailingScheduler();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(100_000);

  expect(startSeconds).toEqual([0]);
});
