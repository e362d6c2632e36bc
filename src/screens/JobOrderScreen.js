import { ActionButton } from '../components/ActionButton.js';
import { HistoryCard } from '../components/HistoryCard.js';
import { JobOrderCard } from '../components/JobOrderCard.js';
import { Loaded } from '../components/Loaded.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { Quiet } from '../components/Typography.js';
import { ValueRow } from '../components/ValueRow.js';
import { useRead } from '../hooks/useTimebook.js';
import { jobOrderTerms, unitPrice } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';

export function JobOrderScreen({ navigation, route }) {
  const words = useWording();
  const { t } = words;
  const { jobOrderId } = route.params;
  const query = useRead(['jobOrder', jobOrderId], ({ jobOrders }) => jobOrders.read(jobOrderId));
  const edit = () => navigation.navigate('JobOrderForm', query.data);
  return (
    <Screen
      title={t('jobOrders.one')}
      onBack={navigation.goBack}
      footer={
        query.data && <ActionButton kind="main" icon="pencil" label={t('jobOrders.edit')} onPress={edit} />
      }
    >
      <Loaded query={query}>
        {({ jobOrder, unitRates, rateHistory }) => (
          <>
            <JobOrderCard jobOrder={jobOrder}>
              {jobOrderTerms(words, jobOrder).map((term) => (
                <ValueRow key={term.label} {...term} />
              ))}
            </JobOrderCard>
            <SectionCard title={t('jobOrders.unitRates')}>
              {unitRates.length === 0 && <Quiet>{t('jobOrders.noUnitRates')}</Quiet>}
              {unitRates.map((rate) => (
                <ValueRow key={rate.id} label={rate.name} value={unitPrice(words, rate)} />
              ))}
            </SectionCard>
            {rateHistory.length > 0 && <HistoryCard entries={rateHistory} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
