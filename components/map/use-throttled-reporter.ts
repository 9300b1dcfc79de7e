import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** How often a drag updates the texts and lines that React draws. */
export const DRAG_REPORT_INTERVAL_MS = 125;

/** Worklets that pass a gesture's values from the UI thread to a JavaScript callback. */
export interface ThrottledReporter<Value> {
  /** Reports the latest value at the end of each interval. */
  schedule: (value: Value) => void;
  /** Reports at once, and drops a scheduled value. */
  send: (value: Value) => void;
  cancel: () => void;
}

export function useThrottledReporter<Value>(
  onReport: (value: Value) => void,
  intervalMs: number,
): ThrottledReporter<Value> {
  const pendingReport = useSharedValue<{ value: Value } | null>(null);
  return createReporter(onReport, intervalMs, pendingReport);
}

function createReporter<Value>(
  onReport: (value: Value) => void,
  intervalMs: number,
  pendingReport: SharedValue<{ value: Value } | null>,
): ThrottledReporter<Value> {
  function cancel(): void {
    'worklet';
    pendingReport.set(null);
  }

  function send(value: Value): void {
    'worklet';
    cancel();
    scheduleOnRN(onReport, value);
  }

  function sendPendingReport(): void {
    'worklet';
    const report = pendingReport.get();
    if (report) send(report.value);
  }

  function schedule(value: Value): void {
    'worklet';
    if (!pendingReport.get()) setTimeout(sendPendingReport, intervalMs);
    pendingReport.set({ value });
  }

  return { schedule, send, cancel };
}
