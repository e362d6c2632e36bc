import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { JobOrderPicker } from '../../components/JobOrderPicker.js';
import { useJobOrders } from '../../hooks/useJobOrders.js';

/** The running shift's job order, or else the choice of one for the next shift. */
export const ClockJobOrder = memo(function ClockJobOrder({ runningId, punch }) {
  const navigation = useNavigation();
  const { usable, onClock } = useJobOrders();
  return (
    <JobOrderPicker
      jobOrder={onClock(runningId)}
      options={usable}
      locked={Boolean(runningId)}
      onChoose={(id) => punch((timebook) => timebook.jobOrders.choose(id))}
      onManage={() => navigation.navigate('JobOrders')}
    />
  );
});
