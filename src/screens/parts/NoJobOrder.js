import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState.js';
import { useWording } from '../../i18n/useWording.js';

export function NoJobOrder() {
  const { t } = useWording();
  const navigation = useNavigation();
  const add = {
    icon: 'plus',
    label: t('jobOrders.add'),
    onPress: () => navigation.navigate('JobOrderForm', { isFirst: true }),
  };
  return <EmptyState icon="file-document-outline" text={t('jobOrders.empty')} action={add} />;
}
