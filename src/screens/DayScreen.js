import { useState } from 'react';
import { newShift } from '../../core/clock.js';
import { ActionButton } from '../components/ActionButton.js';
import { DateJump } from '../components/DateJump.js';
import { EmptyState } from '../components/EmptyState.js';
import { Loaded } from '../components/Loaded.js';
import { Screen } from '../components/Screen.js';
import { ShiftCard } from '../components/ShiftCard.js';
import { useJobOrders } from '../hooks/useJobOrders.js';
import { useRead } from '../hooks/useTimebook.js';
import { jobOrderName } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { CorrectionSheet } from './sheets/CorrectionSheet.js';

export function DayScreen({ navigation, route }) {
  const words = useWording();
  const { t } = words;
  const { jobOrders, inUse } = useJobOrders();
  const [date, setDate] = useState(route.params.date);
  const [adding, setAdding] = useState(false);
  const query = useRead(['day', date], ({ shifts }) => shifts.list({ from: date, to: date }));
  const jobOrderId = route.params.jobOrderId ?? inUse?.id;
  const captionOf = (shift) =>
    jobOrderName(
      words,
      jobOrders.find(({ id }) => id === shift.jobOrderId),
    );

  return (
    <Screen
      title={words.date(date, 'long')}
      onBack={navigation.goBack}
      footer={
        jobOrderId && (
          <ActionButton
            kind="main"
            icon="plus"
            label={t('shift.addMissed')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(shifts) =>
          shifts.length === 0 ? (
            <EmptyState icon="calendar-blank-outline" text={t('shift.noneThatDay')} />
          ) : (
            shifts.map((shift) => (
              <ShiftCard
                key={shift.id}
                shift={shift}
                caption={captionOf(shift)}
                onOpen={(shiftId) => navigation.navigate('Shift', { shiftId })}
              />
            ))
          )
        }
      </Loaded>
      <DateJump date={date} onChange={setDate} />
      {adding && (
        <CorrectionSheet
          task="missed"
          shift={newShift({ jobOrderId })}
          date={date}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
