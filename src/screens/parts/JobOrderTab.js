import { JobOrderPicker } from '../../components/JobOrderPicker.js';
import { Loaded } from '../../components/Loaded.js';
import { Screen } from '../../components/Screen.js';
import { NoJobOrder } from './NoJobOrder.js';

/** A tab that shows one job order at a time. `viewed` comes from useViewedJobOrder. */
export function JobOrderTab({ viewed: { query, jobOrder, jobOrders, view }, children, ...screen }) {
  return (
    <Screen inTabs {...screen}>
      <Loaded query={query}>
        {() =>
          jobOrder ? (
            <JobOrderPicker jobOrder={jobOrder} options={jobOrders} onChoose={view} />
          ) : (
            <NoJobOrder />
          )
        }
      </Loaded>
      {jobOrder && children}
    </Screen>
  );
}
