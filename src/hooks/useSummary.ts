import { useEffect, useState } from 'react';
import type { SummaryResult } from '../services/summaries/createSummaryService';
import type { SummarySource } from '../services/summaries/getSummarySource';
import { downloadSummaryModel, requestSummary } from '../store/summaryThunks';
import { useAppDispatch } from './storeHooks';

export type SummaryState =
  | SummaryResult
  | { status: 'summarising' | 'downloadFailed' }
  | { status: 'downloading'; fraction: number };

interface Summary {
  state: SummaryState;
  retrySummary: () => void;
  downloadModel: () => void;
}

/** Summarises `source` on the device. Unmounting cancels the request. */
export function useSummary(source: SummarySource): Summary {
  const dispatch = useAppDispatch();
  const [state, setState] = useState<SummaryState>({ status: 'summarising' });
  const isSummarising = state.status === 'summarising';

  useEffect(() => {
    if (!isSummarising) return;
    const controller = new AbortController();
    void dispatch(requestSummary(source, controller.signal)).then((result) => {
      if (!controller.signal.aborted) setState(result);
    });
    return () => controller.abort();
  }, [dispatch, source, isSummarising]);

  const retrySummary = (): void => setState({ status: 'summarising' });
  const showProgress = (fraction: number): void => setState({ status: 'downloading', fraction });

  function downloadModel(): void {
    showProgress(0);
    dispatch(downloadSummaryModel(showProgress)).then(retrySummary, () =>
      setState({ status: 'downloadFailed' }),
    );
  }

  return { state, retrySummary, downloadModel };
}
