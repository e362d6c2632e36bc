import { useWording } from '../i18n/useWording.js';
import { FieldFrame } from './FieldFrame.js';
import { Picker } from './Picker';

export function DateJump({ date, onChange }) {
  const label = useWording().t('common.goToDate');
  return (
    <FieldFrame label={label}>
      <Picker mode="date" label={label} value={date} onChange={(picked) => picked && onChange(picked)} />
    </FieldFrame>
  );
}
