import { paystubPeriod } from '../../core/calendar.js';
import { BelowTheFold } from '../components/BelowTheFold.js';
import { EmptyState } from '../components/EmptyState.js';
import { ListRow } from '../components/ListRow.js';
import { Loaded } from '../components/Loaded.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { ShowMore } from '../components/ShowMore.js';
import { useJobOrders } from '../hooks/useJobOrders.js';
import { useRead } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';
import { NoJobOrder } from './parts/NoJobOrder.js';
import { UploadState } from './parts/UploadState.js';

const CARDS_ON_SCREEN = 4;

export function PaystubsScreen({ navigation }) {
  const { t, period, dollars } = useWording();
  const { inUse } = useJobOrders();
  const query = useRead(['paystubs'], ({ paystubs }) => paystubs.list());
  const add = inUse && {
    icon: 'plus',
    label: t('paystubs.add'),
    onPress: () => navigation.navigate('PaystubForm', { jobOrderId: inUse.id }),
  };

  const card = (paystub) => (
    <SectionCard key={paystub.id}>
      <ListRow
        icon="receipt-text-outline"
        title={period(paystubPeriod(paystub))}
        detail={['gross', 'net']
          .map((name) => `${t(`paystubs.fields.${name}`)} ${dollars(paystub[name])}`)
          .join('\n')}
        onPress={() => navigation.navigate('Paystub', { paystubId: paystub.id })}
      />
      <UploadState paystub={paystub} />
    </SectionCard>
  );
  const empty = add ? (
    <EmptyState icon="receipt-text-outline" text={t('paystubs.empty')} action={add} />
  ) : (
    <NoJobOrder />
  );

  return (
    <Screen inTabs title={t('paystubs.title')} add={query.data?.length > 0 && add}>
      <Loaded query={query}>
        {(paystubs) =>
          paystubs.length === 0 ? (
            empty
          ) : (
            <ShowMore items={paystubs} first={12}>
              {(shown) => (
                <>
                  {shown.slice(0, CARDS_ON_SCREEN).map(card)}
                  <BelowTheFold>{shown.slice(CARDS_ON_SCREEN).map(card)}</BelowTheFold>
                </>
              )}
            </ShowMore>
          )
        }
      </Loaded>
    </Screen>
  );
}
