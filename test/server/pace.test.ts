import assert from 'node:assert/strict';
import { performance } from 'node:perf_hooks';
import { test } from 'node:test';
import { pauseBeforeWaking } from '@server/features/sync/pace';

test('devices are woken at once unless the process is busy, and then later the more of them wait', ({
  mock,
}) => {
  const meter = mock.method(performance, 'eventLoopUtilization');
  function pauseAt(utilization, waiting) {
    meter.mock.mockImplementationOnce(() => ({ idle: 2_000, active: 0, utilization }));
    return pauseBeforeWaking(waiting);
  }
  assert.deepEqual([pauseAt(1, 2_000), pauseAt(1, 10), pauseAt(0.3, 2_000)], [10_000, 50, 0]);
});
