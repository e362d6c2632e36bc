import { useController } from 'react-hook-form';
import { paystubForm } from '../../core/forms.js';
import { ActionButton } from '../components/ActionButton.js';
import { DateField } from '../components/DateField.js';
import { JobOrderPicker } from '../components/JobOrderPicker.js';
import { Row } from '../components/Layout.js';
import { Notice } from '../components/Notice.js';
import { Photo } from '../components/Photo.js';
import { SaveBar } from '../components/SaveBar.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { NumberField } from '../components/TextField.js';
import { UnsavedDialog } from '../components/UnsavedDialog.js';
import { useAccount } from '../hooks/useAccount.js';
import { useAction } from '../hooks/useAction.js';
import { useJobOrders } from '../hooks/useJobOrders.js';
import { useLeaveGuard } from '../hooks/useLeaveGuard.js';
import { asTyped, useSchemaForm } from '../hooks/useSchemaForm.js';
import { useTimebook } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';

const AMOUNTS = ['gross', 'deductions', 'net'];
const TYPED_FIELDS = ['jobOrderId', 'periodStart', 'periodEnd', 'hoursPaid', 'unitsPaid', ...AMOUNTS];

function PhotoSection({ control }) {
  const { t, problem } = useWording();
  const { device } = useAccount();
  const { field } = useController({ control, name: 'photoUri' });
  const pick = useAction(async (source) => field.onChange((await device.pickPhoto(source)) ?? field.value));
  return (
    <SectionCard title={t('paystubs.photo')}>
      <ActionButton
        icon="camera-outline"
        label={t('paystubs.camera')}
        busy={pick.busy}
        onPress={() => pick.run('camera')}
      />
      <ActionButton
        icon="image-outline"
        label={t('paystubs.library')}
        busy={pick.busy}
        onPress={() => pick.run('library')}
      />
      {pick.error && <Notice tone="problem" text={problem(pick.error)} />}
      {field.value && <Photo uri={field.value} />}
    </SectionCard>
  );
}

/** Its route holds the paystub to correct, or just the `jobOrderId` of a new one. */
export function PaystubFormScreen({ navigation, route: { params: paystub } }) {
  const { t } = useWording();
  const { paystubs } = useTimebook();
  const { jobOrders, kept } = useJobOrders();
  const { control, isDirty, save } = useSchemaForm(
    paystubForm,
    { ...asTyped(paystub, TYPED_FIELDS), photoUri: null },
    async (values) => {
      const paystubId = await paystubs.save({ ...values, id: paystub.id });
      guard.release();
      navigation.popTo('Paystub', { paystubId });
    },
  );
  const guard = useLeaveGuard(isDirty);
  const chosenOrder = useController({ control, name: 'jobOrderId' }).field;
  const field = (name) => ({ control, name, label: t(`paystubs.fields.${name}`) });

  return (
    <Screen
      title={t(paystub.id ? 'paystubs.edit' : 'paystubs.add')}
      onBack={navigation.goBack}
      footer={<SaveBar action={save} />}
    >
      <JobOrderPicker
        jobOrder={jobOrders.find(({ id }) => id === chosenOrder.value)}
        options={kept}
        onChoose={chosenOrder.onChange}
      />
      <PhotoSection control={control} />
      <SectionCard title={t('paystubs.figures')}>
        <Row>
          <DateField {...field('periodStart')} />
          <DateField {...field('periodEnd')} />
        </Row>
        <NumberField {...field('hoursPaid')} />
        <NumberField {...field('unitsPaid')} hint={t('common.optional')} />
        {AMOUNTS.map((name) => (
          <NumberField key={name} {...field(name)} hint={t(`paystubs.hints.${name}`)} />
        ))}
      </SectionCard>
      {guard.question && <UnsavedDialog {...guard.question} />}
    </Screen>
  );
}
