import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../constants/theme.js';
import { joined } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { Row } from './Layout.js';
import { SectionCard } from './SectionCard.js';
import { Tag } from './Tag.js';
import { Quiet, Strong } from './Typography.js';
import { usePaint } from './usePaint.js';

export function OfferedDayRow({ day, isToday, onPress }) {
  const words = useWording();
  const { t } = words;
  const paint = usePaint();
  const offered =
    day.offeredHours === null
      ? t('days.outside')
      : joined(`${t('days.offered')} ${words.hours(day.offeredHours)}`, !day.isOverride && t('days.default'));
  return (
    <SectionCard onPress={onPress} style={[styles.row, isToday && [paint.edge.primary, styles.today]]}>
      <Row spread>
        <Strong>{words.date(day.date, 'day')}</Strong>
        <Quiet ink={day.minutes.net > 0 ? 'onSurface' : undefined}>
          {[t('totals.net'), words.worked(day.minutes.net)].join(' ')}
        </Quiet>
      </Row>
      <Row spread>
        <Quiet>{offered}</Quiet>
        {isToday && <Strong ink="primary">{t('common.today')}</Strong>}
        {day.isOverride && <Tag icon="pencil" tone="waiting" label={t('days.override')} />}
      </Row>
      {Boolean(day.note) && <Quiet>{day.note}</Quiet>}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: SPACE.tight, paddingHorizontal: SPACE.small },
  today: { borderWidth: SIZE.outline },
});
