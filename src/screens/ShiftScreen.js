import { useState } from 'react';
import { shiftHistory } from '../../core/history.js';
import { dateOf } from '../../core/time.js';
import { ActionButton } from '../components/ActionButton.js';
import { BelowTheFold } from '../components/BelowTheFold.js';
import { HistoryCard } from '../components/HistoryCard.js';
import { ListRow } from '../components/ListRow.js';
import { Loaded } from '../components/Loaded.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { ShiftOverview } from '../components/ShiftOverview.js';
import { Quiet } from '../components/Typography.js';
import { ValueRow } from '../components/ValueRow.js';
import { STRETCH_LOOKS } from '../constants/looks.js';
import { usePhoneTime } from '../hooks/useTime.js';
import { useRead } from '../hooks/useTimebook.js';
import { breakDetails, breakTitle, unitCount, unitPrice } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { ShiftSheet } from './sheets/ShiftSheet.js';

function ShiftDetail({ shift, jobOrders, unitRates }) {
  const words = useWording();
  const { t } = words;
  const { now } = usePhoneTime();
  const [sheet, setSheet] = useState(null);
  // A deleted shift is only there to be read.
  const opening = (task, details) => (shift.deleted ? undefined : () => setSheet({ task, ...details }));
  const button = (task, icon, label, kind) =>
    !shift.deleted && <ActionButton kind={kind} icon={icon} label={t(label)} onPress={opening(task)} />;
  const place = (latitude, longitude) =>
    latitude === null || longitude === null
      ? t('shift.noPlace')
      : `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
  const hasRates = unitRates.some((rate) => !rate.deleted);

  return (
    <>
      <ShiftOverview
        shift={shift}
        jobOrder={jobOrders.find(({ id }) => id === shift.jobOrderId)}
        now={now()}
      />
      {button('times', 'pencil', 'shift.correct', 'main')}
      <SectionCard title={t('breaks.title')}>
        {shift.breaks.length === 0 && <Quiet>{t('breaks.none')}</Quiet>}
        {shift.breaks.map((pause) => (
          <ListRow
            key={pause.id}
            icon={STRETCH_LOOKS[pause.type].icon}
            title={breakTitle(words, pause)}
            detail={breakDetails(words, pause, shift)}
            trailing="pencil"
            onPress={opening('break', { breakId: pause.id })}
          />
        ))}
        {button('newBreak', 'plus', 'breaks.add')}
      </SectionCard>
      <BelowTheFold>
        <SectionCard title={t('units.title')}>
          {shift.unitEntries.length === 0 && <Quiet>{t(hasRates ? 'units.none' : 'units.needRate')}</Quiet>}
          {shift.unitEntries.map((entry) => {
            const rate = unitRates.find(({ id }) => id === entry.unitRateId);
            return (
              <ListRow
                key={entry.id}
                icon="basket-outline"
                title={unitCount(words, entry.quantity, rate)}
                detail={rate && unitPrice(words, rate)}
                trailing="pencil"
                onPress={opening('units', { entry })}
              />
            );
          })}
          {hasRates && button('units', 'plus', 'units.add')}
        </SectionCard>
        <SectionCard title={t('shift.places')}>
          <ValueRow label={t('shift.clockIn')} value={place(shift.inLat, shift.inLng)} />
          <ValueRow label={t('shift.clockOut')} value={place(shift.outLat, shift.outLng)} />
        </SectionCard>
        <HistoryCard
          entries={shiftHistory(shift)}
          day={dateOf(shift.clockIn)}
          unitRates={unitRates}
          jobOrders={jobOrders}
        />
        {button('delete', 'delete-outline', 'shift.remove', 'danger')}
      </BelowTheFold>
      {sheet && <ShiftSheet {...sheet} shift={shift} unitRates={unitRates} onClose={() => setSheet(null)} />}
    </>
  );
}

export function ShiftScreen({ navigation, route }) {
  const { t, date } = useWording();
  const { shiftId } = route.params;
  const query = useRead(['shift', shiftId], ({ shifts }) => shifts.read(shiftId));
  return (
    <Screen
      title={query.data ? date(dateOf(query.data.shift.clockIn), 'long') : t('shift.title')}
      onBack={navigation.goBack}
    >
      <Loaded query={query}>{(detail) => <ShiftDetail {...detail} />}</Loaded>
    </Screen>
  );
}
