/** A busy process lets news gather before it wakes a device, so that one sync brings several changes. */
import { performance } from 'node:perf_hooks';

const SAMPLE_MS = 1_000;
/** The shares of its time at which a process begins to hold news back, and holds it longest. */
const [EASY, HARD] = [0.45, 0.7];
const LONGEST_MS_A_DEVICE = 5;

let sampled = performance.eventLoopUtilization();
let strain = 0;

/** Nothing unless the process is busy. With 2,000 devices waiting, it is at most ten seconds. */
export function pauseBeforeWaking(waiting: number): number {
  const { idle, active, utilization } = performance.eventLoopUtilization(sampled);
  if (idle + active > SAMPLE_MS) {
    strain = Math.min(1, Math.max(0, (utilization - EASY) / (HARD - EASY)));
    sampled = performance.eventLoopUtilization();
  }
  return Math.floor(strain * waiting * LONGEST_MS_A_DEVICE);
}
