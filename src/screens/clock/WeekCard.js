import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { datesIn, plusDays, weekOf } from '../../../core/calendar.js';
import { totalMinutes } from '../../../core/minutes.js';
import { dateOf } from '../../../core/time.js';
import { Loaded } from '../../components/Loaded.js';
import { SectionCard } from '../../components/SectionCard.js';
import { WeekPager } from '../../components/WeekPager.js';
import { WeekStrip } from '../../components/WeekStrip.js';
import { SPACE } from '../../constants/theme.js';
import { useRead } from '../../hooks/useTimebook.js';

async function readWeek(timebook, week) {
  const shifts = await timebook.shifts.list(week);
  return datesIn(week).map((date) => ({
    date,
    minutes: totalMinutes(shifts.filter((shift) => dateOf(shift.clockIn) === date)).net,
  }));
}

export const WeekCard = memo(function WeekCard({ today }) {
  const navigation = useNavigation();
  const [daysAway, setDaysAway] = useState(0);
  const week = weekOf(plusDays(today, daysAway));
  const query = useRead(['week', week], (timebook) => readWeek(timebook, week));
  const openDay = useCallback((date) => navigation.navigate('Day', { date }), [navigation]);
  return (
    <SectionCard style={styles.card}>
      <WeekPager period={week} onStep={(days) => setDaysAway(daysAway + days)} />
      <Loaded query={query}>{(days) => <WeekStrip days={days} today={today} onOpen={openDay} />}</Loaded>
    </SectionCard>
  );
});

// Wider than the other cards, so that seven days are each a full target on a 360 dp screen.
const styles = StyleSheet.create({ card: { marginHorizontal: -SPACE.small, padding: 0, gap: 0 } });
