import type { SummaryResult } from '../services/summaries/createSummaryService';
import type { SummarySource } from '../services/summaries/getSummarySource';
import type { AppThunk } from './types';

export function requestSummary(
  source: SummarySource,
  signal: AbortSignal,
): AppThunk<Promise<SummaryResult>> {
  return (_dispatch, _getState, { summaryService }) => summaryService.getSummary(source, signal);
}

export function downloadSummaryModel(
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { summaryService }) => summaryService.downloadModel(onProgress);
}
