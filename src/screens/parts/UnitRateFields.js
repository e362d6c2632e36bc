import { useFieldArray } from 'react-hook-form';
import { Divider } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton.js';
import { Column } from '../../components/Layout.js';
import { SectionCard } from '../../components/SectionCard.js';
import { NumberField, TextField } from '../../components/TextField.js';
import { Quiet } from '../../components/Typography.js';
import { useWording } from '../../i18n/useWording.js';

export function UnitRateFields({ control, usedRateIds }) {
  const { t } = useWording();
  const { fields, append, remove } = useFieldArray({ control, name: 'unitRates', keyName: 'key' });
  return (
    <SectionCard title={t('jobOrders.unitRates')}>
      {fields.length === 0 && <Quiet>{t('jobOrders.noUnitRates')}</Quiet>}
      {fields.map(({ key, id }, index) => {
        const field = (name) => ({
          control,
          name: `unitRates.${index}.${name}`,
          label: t(`jobOrders.fields.${name}`),
        });
        return (
          <Column key={key}>
            <TextField {...field('name')} hint={t('jobOrders.hints.name')} />
            <TextField {...field('unit')} hint={t('jobOrders.hints.unit')} autoCapitalize="none" />
            <NumberField {...field('pricePerUnit')} />
            {usedRateIds.includes(id) ? (
              <Quiet>{t('jobOrders.rateInUse')}</Quiet>
            ) : (
              <ActionButton
                kind="danger"
                icon="delete-outline"
                label={t('jobOrders.removeRate')}
                onPress={() => remove(index)}
              />
            )}
            <Divider bold />
          </Column>
        );
      })}
      <ActionButton
        icon="plus"
        label={t('jobOrders.addRate')}
        onPress={() => append({ name: '', unit: '', pricePerUnit: '' })}
      />
    </SectionCard>
  );
}
