import { paystubPeriod } from '../../core/calendar.js';
import { isOpen } from '../../core/clock.js';
import { comparisonRows, joined, payLines } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { BelowTheFold } from './BelowTheFold.js';
import { DayTable } from './DayTable.js';
import { FigureTiles } from './FigureTiles.js';
import { Column } from './Layout.js';
import { Notice } from './Notice.js';
import { SectionCard } from './SectionCard.js';
import { ShowMore } from './ShowMore.js';
import { VerdictTag } from './Tag.js';
import { Body, Quiet } from './Typography.js';
import { ValueRow } from './ValueRow.js';

function GuaranteeWeek({ week }) {
  const { t, period, worked, duration } = useWording();
  const isShort = week.shortfallMinutes > 0;
  return (
    <Column accessible>
      <Body>{joined(period(week), week.isPart && t('summary.partWeek'))}</Body>
      <Quiet>
        {t('summary.workedOf', {
          worked: duration(week.workedMinutes),
          guaranteed: duration(week.guaranteedMinutes),
        })}
      </Quiet>
      <VerdictTag
        flagged={isShort}
        label={isShort ? t('summary.shortfall', { time: worked(week.shortfallMinutes) }) : t('summary.met')}
      />
    </Column>
  );
}

function PaystubLine({ paystub }) {
  const words = useWording();
  const [hours] = comparisonRows(words, paystub.comparison);
  return (
    <Column>
      <ValueRow label={words.period(paystubPeriod(paystub))} value={hours.paid} />
      <VerdictTag flagged={hours.flagged} label={hours.verdict} />
      {paystub.straddles && <Quiet>{words.t('summary.straddles')}</Quiet>}
    </Column>
  );
}

export function SummaryFigures({ summary }) {
  const words = useWording();
  const { t } = words;
  const { minutes, days, weeks, paystubs } = summary;
  const tiles = [
    { label: t('totals.net'), value: words.duration(minutes.net), detail: words.decimalHours(minutes.net) },
    { label: t('days.offered'), value: words.hours(summary.offeredHours) },
    { label: t('summary.paid'), value: words.hours(summary.paidHours) },
    { label: t('units.title'), value: words.number(summary.units) },
    { label: t('summary.earnings'), value: words.money(summary.earningsCents) },
  ];
  return (
    <>
      <FigureTiles tiles={tiles} />
      {days.some((day) => day.shifts.some(isOpen)) && <Notice tone="info" text={t('summary.openShift')} />}
      <BelowTheFold key={words.period(summary.period)}>
        <SectionCard>
          {payLines(words, summary).map(({ label, amount }, index) => (
            <ValueRow key={index} label={label} value={amount} />
          ))}
          <Quiet>{t('summary.estimateNote')}</Quiet>
        </SectionCard>
        {weeks.length > 0 && (
          <SectionCard title={t('summary.weeks')}>
            <ShowMore items={weeks} first={5}>
              {(shown) => shown.map((week) => <GuaranteeWeek key={week.from} week={week} />)}
            </ShowMore>
          </SectionCard>
        )}
        {paystubs.length > 0 && (
          <SectionCard title={t('paystubs.title')}>
            <ShowMore items={paystubs} first={5}>
              {(shown) => shown.map((paystub) => <PaystubLine key={paystub.id} paystub={paystub} />)}
            </ShowMore>
          </SectionCard>
        )}
        <SectionCard title={t('summary.byDay')}>
          <ShowMore items={days} first={16}>
            {(shown) => <DayTable days={shown} />}
          </ShowMore>
        </SectionCard>
      </BelowTheFold>
    </>
  );
}
