import { useWording } from '../i18n/useWording.js';
import { punchNow } from '../services/moment.js';
import { buildReport } from '../services/report/index.js';
import { useAccount } from './useAccount.js';
import { useAction } from './useAction.js';
import { useTimebook } from './useTimebook.js';

export function useExport() {
  const words = useWording();
  const timebook = useTimebook();
  const { device } = useAccount();
  return useAction(async (jobOrderId, period) =>
    device.sharePdf(buildReport(words, await timebook.readSummary(jobOrderId, period), punchNow(device))),
  );
}
