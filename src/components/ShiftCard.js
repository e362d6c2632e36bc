import { memo } from 'react';
import { shiftStanding, shiftWarnings } from '../../core/shiftFlags.js';
import { STANDING_LOOKS } from '../constants/looks.js';
import { useWording } from '../i18n/useWording.js';
import { Icon } from './Icon.js';
import { Fill, Row } from './Layout.js';
import { PunchList } from './PunchList.js';
import { SectionCard } from './SectionCard.js';
import { Tag } from './Tag.js';
import { Quiet, Strong } from './Typography.js';

export function StandingTag({ shift }) {
  const standing = shiftStanding(shift);
  return <Tag label={useWording().t(`shift.standing.${standing}`)} {...STANDING_LOOKS[standing]} />;
}

export const ShiftCard = memo(function ShiftCard({ shift, day, caption, onOpen }) {
  const words = useWording();
  return (
    <SectionCard accessibilityHint={words.t('clock.openShift')} onPress={() => onOpen(shift.id)}>
      <Row>
        <StandingTag shift={shift} />
        <Fill />
        {shift.minutes && <Strong>{words.worked(shift.minutes.net)}</Strong>}
        <Icon name="chevron-right" />
      </Row>
      {shiftWarnings(shift).length > 0 && (
        <Tag icon="alert-outline" tone="problem" label={words.t('shift.check')} />
      )}
      {caption && <Quiet>{caption}</Quiet>}
      <PunchList shift={shift} day={day} />
    </SectionCard>
  );
});
