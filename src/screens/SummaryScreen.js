import { useState } from 'react';
import { jobOrderPeriod, plusDays, weekOf } from '../../core/calendar.js';
import { periodForm } from '../../core/forms.js';
import { Choices } from '../components/Choices.js';
import { FieldFrame } from '../components/FieldFrame.js';
import { Row } from '../components/Layout.js';
import { Loaded } from '../components/Loaded.js';
import { Picker } from '../components/Picker';
import { SaveBar } from '../components/SaveBar.js';
import { SummaryFigures } from '../components/SummaryFigures.js';
import { useExport } from '../hooks/useExport.js';
import { useViewedJobOrder } from '../hooks/useJobOrders.js';
import { useToday } from '../hooks/useTime.js';
import { useRead } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';
import { JobOrderTab } from './parts/JobOrderTab.js';

const PRESETS = {
  thisWeek: (today) => weekOf(today),
  lastWeek: (today) => weekOf(plusDays(today, -7)),
  wholeOrder: (_, jobOrder) => jobOrderPeriod(jobOrder),
};

function PeriodSummary({ jobOrderId, period }) {
  // Comparing a whole season with the last answer costs more than drawing it.
  const query = useRead(
    ['summary', jobOrderId, period],
    (timebook) => timebook.readSummary(jobOrderId, period),
    { structuralSharing: false },
  );
  return <Loaded query={query}>{(summary) => <SummaryFigures summary={summary} />}</Loaded>;
}

export function SummaryScreen() {
  const { t, problem } = useWording();
  const today = useToday();
  const viewed = useViewedJobOrder();
  const { jobOrder } = viewed;
  const exportPdf = useExport();
  const [{ preset, picked }, choose] = useState({ preset: 'thisWeek' });
  const period = picked ?? (jobOrder ? PRESETS[preset](today, jobOrder) : {});
  const fault = periodForm.safeParse(period).error?.issues[0];
  const presets = Object.keys(PRESETS).map((value) => ({ value, label: t(`summary.presets.${value}`) }));
  const action = { ...exportPdf, run: () => exportPdf.run(jobOrder.id, period) };

  return (
    <JobOrderTab
      title={t('tabs.Summary')}
      viewed={viewed}
      footer={
        jobOrder &&
        !fault && (
          <SaveBar
            action={action}
            icon="file-export-outline"
            label={t('summary.export')}
            fallback="export_failed"
          />
        )
      }
    >
      <Choices
        label={t('report.period')}
        options={presets}
        value={preset}
        onChange={(value) => choose({ preset: value })}
      />
      <Row>
        {['from', 'to'].map((end) => (
          <FieldFrame
            half
            key={end}
            label={t(`summary.${end}`)}
            error={fault?.path[0] === end && problem({ code: fault.message })}
          >
            <Picker
              mode="date"
              label={t(`summary.${end}`)}
              value={period[end]}
              onChange={(date) => choose({ picked: { ...period, [end]: date } })}
            />
          </FieldFrame>
        ))}
      </Row>
      {!fault && <PeriodSummary jobOrderId={jobOrder?.id} period={period} />}
    </JobOrderTab>
  );
}
