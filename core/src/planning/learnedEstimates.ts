import { listTaskSessions, sumFocusSec } from '../focus';
import { clampNumber } from '../math';
import type { Task } from '../model';
import { compareStrings, createRowIndex, type AccountContext } from '../rows';
import { SCHEDULE_STEP_MIN } from './scheduleDay';

/** The median of actual ÷ estimated time within a series or a project. */
export type EstimateFactor = { scope: 'series' | 'project'; scopeId: string; value: number };

export type DurationEstimate = {
  /** The task's estimate corrected by `factor`, or the default estimate from the settings. */
  durationMin: number;
  factor: EstimateFactor | null;
};

export type DurationEstimator = (task: Task) => DurationEstimate;

const MIN_SAMPLE_COUNT = 5;

/** Only recent samples count, so that the factor follows a user whose estimates improve. */
const MAX_SAMPLE_COUNT = 20;

/** Bounds the search for samples in a project whose tasks are mostly completed without the timer. */
const MAX_INSPECTED_TASK_COUNT = 200;

/** A shorter total is a timer that was started by accident. */
const MIN_SAMPLE_SEC = 60;

const MIN_FACTOR = 0.5;
const MAX_FACTOR = 3;

const estimatedTasksByScope = createRowIndex(
  'task',
  ({ deleted, completedAt, estimateMin, projectId, seriesId }) =>
    deleted || !completedAt || !estimateMin ? [] : [projectId, ...(seriesId ? [seriesId] : [])],
  (a, b) => compareStrings(b.completedAt ?? '', a.completedAt ?? '') || compareStrings(a.id, b.id),
);

function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middle = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middle)] ?? 0) + (sortedValues[Math.ceil(middle)] ?? 0)) / 2;
}

function computeFactorValue({ rows, now }: AccountContext, scopeId: string): number | null {
  const ratios: number[] = [];
  const tasks = estimatedTasksByScope.getRows(rows, scopeId).slice(0, MAX_INSPECTED_TASK_COUNT);
  for (const { id, estimateMin } of tasks) {
    const focusSec = sumFocusSec(listTaskSessions(rows, id), now);
    if (estimateMin && focusSec >= MIN_SAMPLE_SEC) ratios.push(focusSec / 60 / estimateMin);
    if (ratios.length === MAX_SAMPLE_COUNT) break;
  }
  if (ratios.length < MIN_SAMPLE_COUNT) return null;
  return Math.round(clampNumber(getMedian(ratios), MIN_FACTOR, MAX_FACTOR) * 10) / 10;
}

/** Returns an estimator that computes the factor of each series and project once. */
export function createDurationEstimator(context: AccountContext): DurationEstimator {
  const factors = new Map<string, EstimateFactor | null>();

  function getFactor(
    scope: EstimateFactor['scope'],
    scopeId: string | null,
  ): EstimateFactor | null {
    if (!scopeId) return null;
    if (!factors.has(scopeId)) {
      const value = computeFactorValue(context, scopeId);
      factors.set(scopeId, value === null ? null : { scope, scopeId, value });
    }
    return factors.get(scopeId) ?? null;
  }

  return (task) => {
    const estimateMin = task.estimateMin ?? context.settings.defaultEstimateMin;
    const factor =
      task.estimateMin === null
        ? null
        : (getFactor('series', task.seriesId) ?? getFactor('project', task.projectId));
    const correctionMin =
      Math.round((estimateMin * ((factor?.value ?? 1) - 1)) / SCHEDULE_STEP_MIN) *
      SCHEDULE_STEP_MIN;
    return {
      durationMin: estimateMin + correctionMin,
      factor: correctionMin === 0 ? null : factor,
    };
  };
}
