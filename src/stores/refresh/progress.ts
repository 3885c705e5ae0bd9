export interface RefreshProgress {
  stage: 'routes' | 'weather';
  /** Counted in requests. */
  completedCount: number;
  totalCount: number;
}

export type ReportProgress = (progress: RefreshProgress) => void;

/** `skipped`: there was nothing to load. */
export type LoadOutcome = 'skipped' | 'loaded' | 'failed';
