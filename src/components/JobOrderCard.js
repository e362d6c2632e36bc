import { jobOrderPeriod } from '../../core/calendar.js';
import { useWording } from '../i18n/useWording.js';
import { Row } from './Layout.js';
import { SectionCard } from './SectionCard.js';
import { Tag } from './Tag.js';
import { Body, Quiet, Strong } from './Typography.js';

/** `children` take the place of the short form of the terms. */
export function JobOrderCard({ jobOrder, onPress, children }) {
  const { t, period, hours } = useWording();
  const { employerLabel, activity, active, guaranteedHoursPerWeek } = jobOrder;
  return (
    <SectionCard onPress={onPress}>
      <Row spread>
        <Strong>{employerLabel}</Strong>
        {active ? (
          <Tag icon="check" tone="done" label={t('jobOrders.active')} />
        ) : (
          <Tag icon="pause" tone="plain" label={t('jobOrders.inactive')} />
        )}
      </Row>
      {activity !== '' && <Body>{activity}</Body>}
      {children ?? (
        <>
          <Quiet>{period(jobOrderPeriod(jobOrder))}</Quiet>
          {guaranteedHoursPerWeek !== null && (
            <Quiet>{t('jobOrders.guarantee', { hours: hours(guaranteedHoursPerWeek) })}</Quiet>
          )}
        </>
      )}
    </SectionCard>
  );
}
