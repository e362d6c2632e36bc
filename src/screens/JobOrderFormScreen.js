import { Controller } from 'react-hook-form';
import { jobOrderForm } from '../../core/forms.js';
import { ChoiceDialog } from '../components/ChoiceDialog.js';
import { DateField } from '../components/DateField.js';
import { Row } from '../components/Layout.js';
import { SwitchRow } from '../components/ListRow.js';
import { SaveBar } from '../components/SaveBar.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { NumberField, TextField } from '../components/TextField.js';
import { UnsavedDialog } from '../components/UnsavedDialog.js';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { asTyped, useSchemaForm } from '../hooks/useSchemaForm.js';
import { useTimebook } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';
import { JobOrderDeletion } from './parts/JobOrderDeletion.js';
import { UnitRateFields } from './parts/UnitRateFields.js';

const TYPED_FIELDS = [
  'employerLabel',
  'orderNumber',
  'activity',
  'startDate',
  'endDate',
  'hourlyRate',
  'defaultOfferedHoursPerDay',
  'guaranteedHoursPerWeek',
];

export function JobOrderFormScreen({ navigation, route }) {
  const { t, problem } = useWording();
  const { jobOrders } = useTimebook();
  const { jobOrder, unitRates = [], usedRateIds = [], isFirst } = route.params;
  const startingValues = {
    ...asTyped(jobOrder, TYPED_FIELDS),
    active: jobOrder?.active ?? true,
    unitRates: unitRates.map((rate) => asTyped(rate, ['id', 'name', 'unit', 'pricePerUnit'])),
  };

  const { control, isDirty, save, runInstead } = useSchemaForm(
    jobOrderForm,
    startingValues,
    async (values, options) => {
      const removedRateIds = unitRates
        .map(({ id }) => id)
        .filter((id) => !values.unitRates.some((rate) => rate.id === id));
      await jobOrders.save({ ...values, id: jobOrder?.id, removedRateIds }, options);
      guard.release();
      if (isFirst) navigation.popTo('Tabs', { screen: 'Clock' });
      else navigation.goBack();
    },
  );
  const guard = useLeaveGuard(isDirty);

  function onDeleted() {
    guard.release();
    navigation.popTo('JobOrders');
  }

  const field = (name) => ({ control, name, label: t(`jobOrders.fields.${name}`) });
  const asksToReprice = save.error?.code === 'reprices_shifts';
  const repriceChoices = [
    { label: t('jobOrders.reprice'), kind: 'main', onPress: () => save.run({ repriceShifts: true }) },
    { label: t('common.cancel'), onPress: save.clear },
  ];

  return (
    <Screen
      title={t(jobOrder ? 'jobOrders.edit' : 'jobOrders.add')}
      onBack={navigation.goBack}
      footer={<SaveBar action={asksToReprice ? { run: save.run } : save} />}
    >
      <SectionCard title={t('jobOrders.sections.work')}>
        <TextField {...field('employerLabel')} autoCapitalize="words" />
        <TextField {...field('activity')} hint={t('common.optional')} />
        <TextField {...field('orderNumber')} hint={t('common.optional')} autoCapitalize="characters" />
        <Row>
          <DateField {...field('startDate')} />
          <DateField {...field('endDate')} />
        </Row>
      </SectionCard>
      <SectionCard title={t('jobOrders.sections.pay')}>
        <NumberField {...field('hourlyRate')} />
        <NumberField {...field('defaultOfferedHoursPerDay')} />
        <NumberField {...field('guaranteedHoursPerWeek')} hint={t('common.optional')} />
      </SectionCard>
      <UnitRateFields control={control} usedRateIds={usedRateIds} />
      <SectionCard>
        <Controller
          control={control}
          name="active"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              icon="clock-outline"
              title={t('jobOrders.active')}
              detail={t('jobOrders.hints.active')}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </SectionCard>
      {jobOrder && <JobOrderDeletion jobOrderId={jobOrder.id} run={runInstead} onDeleted={onDeleted} />}
      {asksToReprice && (
        <ChoiceDialog
          title={t('jobOrders.repriceTitle')}
          text={problem(save.error)}
          choices={repriceChoices}
          onDismiss={save.clear}
        />
      )}
      {guard.question && <UnsavedDialog {...guard.question} />}
    </Screen>
  );
}
