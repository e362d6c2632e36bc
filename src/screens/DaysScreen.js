import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { jobOrderPeriod, plusDays, weekOf } from '../../core/calendar.js';
import { DateJump } from '../components/DateJump.js';
import { EmptyState } from '../components/EmptyState.js';
import { Loaded } from '../components/Loaded.js';
import { OfferedDayRow } from '../components/OfferedDayRow.js';
import { WeekPager } from '../components/WeekPager.js';
import { SPACE } from '../constants/theme.js';
import { useViewedJobOrder } from '../hooks/useJobOrders.js';
import { useToday } from '../hooks/useTime.js';
import { useRead } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';
import { JobOrderTab } from './parts/JobOrderTab.js';
import { OfferedDaySheet } from './sheets/OfferedDaySheet.js';

const nearestDay = ({ startDate, endDate }, today) => [startDate, today, endDate].sort()[1];

function WeekOfDays({ jobOrder, navigation }) {
  const words = useWording();
  const today = useToday();
  const [pickedDate, setDate] = useState(null);
  const [editing, setEditing] = useState(null);
  const date = pickedDate ?? nearestDay(jobOrder, today);
  const week = weekOf(date);
  const query = useRead(['days', jobOrder.id, week], ({ days }) => days.list(jobOrder.id, week));

  function seeShifts(day) {
    setEditing(null);
    navigation.navigate('Day', { date: day.date, jobOrderId: jobOrder.id });
  }

  return (
    <View style={styles.list}>
      <WeekPager period={week} onStep={(days) => setDate(plusDays(date, days))} />
      <Loaded query={query}>
        {(days) =>
          days.length === 0 ? (
            <EmptyState
              icon="calendar-blank-outline"
              text={words.t('days.emptyWeek', { period: words.period(jobOrderPeriod(jobOrder)) })}
            />
          ) : (
            days.map((day) => (
              <OfferedDayRow
                key={day.date}
                day={day}
                isToday={day.date === today}
                onPress={() => (day.offeredHours === null ? seeShifts(day) : setEditing(day))}
              />
            ))
          )
        }
      </Loaded>
      <DateJump date={date} onChange={setDate} />
      {editing && (
        <OfferedDaySheet
          jobOrder={jobOrder}
          day={editing}
          onSeeShifts={() => seeShifts(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </View>
  );
}

export function DaysScreen({ navigation }) {
  const { t } = useWording();
  const viewed = useViewedJobOrder();
  return (
    <JobOrderTab title={t('tabs.Days')} viewed={viewed}>
      <WeekOfDays key={viewed.jobOrder?.id} jobOrder={viewed.jobOrder} navigation={navigation} />
    </JobOrderTab>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.tight } });
