import { meaningsOf } from '../../core/correctionDraft.js';
import { offsetOf } from '../../core/time.js';
import { useWording } from '../i18n/useWording.js';
import { Choices } from './Choices.js';
import { FieldFrame } from './FieldFrame.js';
import { Row } from './Layout.js';
import { Picker } from './Picker';

/** A punch's date and time. For a time that daylight saving repeats, it asks which. */
export function PunchField({ label, picked, reference, offsetAt, onChange }) {
  const { t } = useWording();
  const { date, time } = picked;
  const meanings = meaningsOf(picked, reference, offsetAt);
  const options = meanings.map((punch, index) => ({
    value: offsetOf(punch),
    label: t(index === 0 ? 'correction.first' : 'correction.second'),
  }));
  return (
    <FieldFrame label={label}>
      <Row>
        {['date', 'time'].map((mode) => (
          <FieldFrame half key={mode}>
            <Picker
              mode={mode}
              label={t(`correction.${mode}Of`, { what: label })}
              value={picked[mode]}
              onChange={(value) => onChange({ date, time, [mode]: value })}
            />
          </FieldFrame>
        ))}
      </Row>
      {options.length > 1 && (
        <FieldFrame label={t('correction.whichTime')}>
          <Choices
            label={t('correction.whichTime')}
            options={options}
            value={picked.offset}
            onChange={(offset) => onChange({ date, time, offset })}
          />
        </FieldFrame>
      )}
    </FieldFrame>
  );
}
