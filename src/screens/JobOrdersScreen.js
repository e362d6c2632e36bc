import { JobOrderCard } from '../components/JobOrderCard.js';
import { Loaded } from '../components/Loaded.js';
import { Screen } from '../components/Screen.js';
import { useJobOrders } from '../hooks/useJobOrders.js';
import { useWording } from '../i18n/useWording.js';
import { AccountNotices } from './parts/AccountNotices.js';
import { NoJobOrder } from './parts/NoJobOrder.js';

export function JobOrdersScreen({ navigation }) {
  const { t } = useWording();
  const { query, kept } = useJobOrders();
  const add = kept.length > 0 && {
    label: t('jobOrders.add'),
    onPress: () => navigation.navigate('JobOrderForm', {}),
  };
  return (
    <Screen title={t('jobOrders.title')} onBack={navigation.goBack} add={add}>
      <AccountNotices />
      <Loaded query={query}>
        {() =>
          kept.length === 0 ? (
            <NoJobOrder />
          ) : (
            kept.map((order) => (
              <JobOrderCard
                key={order.id}
                jobOrder={order}
                onPress={() => navigation.navigate('JobOrder', { jobOrderId: order.id })}
              />
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
