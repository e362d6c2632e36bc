import { memo } from 'react';
import { dateOf } from '../../core/time.js';
import { PUNCH_LOOKS, STRETCH_LOOKS } from '../constants/looks.js';
import { useWording } from '../i18n/useWording.js';
import { Icon } from './Icon.js';
import { Fill, Row } from './Layout.js';
import { Body, Strong } from './Typography.js';

const PunchRow = memo(function PunchRow({ icon, name, punch, day }) {
  const words = useWording();
  return (
    <Row>
      <Icon name={icon} ink="onSurfaceVariant" />
      <Fill>
        <Body>{words.t(name)}</Body>
      </Fill>
      <Strong>{words.timeOn(punch, day)}</Strong>
    </Row>
  );
});

/** One row for each punch of a shift. Times that are not on `day` carry their date. */
export function PunchList({ shift, day = dateOf(shift.clockIn) }) {
  const punches = [
    { icon: PUNCH_LOOKS.out.icon, name: 'shift.clockIn', punch: shift.clockIn },
    ...shift.breaks.flatMap(({ type, start, end }) => [
      { icon: STRETCH_LOOKS[type].icon, name: `breaks.${type}`, punch: start },
      { icon: PUNCH_LOOKS[type].icon, name: 'clock.backToWork', punch: end },
    ]),
    { icon: PUNCH_LOOKS.working.icon, name: 'shift.clockOut', punch: shift.clockOut },
  ];
  return punches.map((row, index) => row.punch && <PunchRow key={index} day={day} {...row} />);
}
