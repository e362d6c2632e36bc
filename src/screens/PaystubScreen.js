import { useState } from 'react';
import { paystubPeriod } from '../../core/calendar.js';
import { ActionButton } from '../components/ActionButton.js';
import { Loaded } from '../components/Loaded.js';
import { Photo } from '../components/Photo.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { VerdictTag } from '../components/Tag.js';
import { Quiet } from '../components/Typography.js';
import { ValueRow } from '../components/ValueRow.js';
import { useRead, useTimebook } from '../hooks/useTimebook.js';
import { comparisonRows, jobOrderName } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { UploadState } from './parts/UploadState.js';
import { ConfirmDialog } from './sheets/ConfirmDialog.js';

function StoredPhoto({ paystub }) {
  // The key names one photo, so no write can make it stale.
  const query = useRead(
    ['photo', paystub.local.imageLocalUri ?? paystub.imageRemotePath],
    ({ paystubs }) => paystubs.photoUri(paystub),
    { staleTime: 'static' },
  );
  return <Loaded query={query}>{(uri) => <Photo uri={uri} />}</Loaded>;
}

export function PaystubScreen({ navigation, route }) {
  const words = useWording();
  const { t } = words;
  const { paystubs } = useTimebook();
  const { paystubId } = route.params;
  const query = useRead(['paystub', paystubId], () => paystubs.read(paystubId));
  const [deleting, setDeleting] = useState(false);
  const remove = () => paystubs.remove(paystubId).then(() => navigation.goBack());

  return (
    <Screen title={t('paystubs.one')} onBack={navigation.goBack}>
      <Loaded query={query}>
        {({ paystub, jobOrder, comparison }) => (
          <>
            <SectionCard title={words.period(paystubPeriod(paystub))}>
              <Quiet>{jobOrderName(words, jobOrder)}</Quiet>
              {['gross', 'deductions', 'net'].map((name) => (
                <ValueRow
                  key={name}
                  label={t(`paystubs.fields.${name}`)}
                  value={words.dollars(paystub[name])}
                />
              ))}
            </SectionCard>
            {comparison &&
              comparisonRows(words, comparison).map(({ key, label, recorded, paid, verdict, flagged }) => (
                <SectionCard key={key} title={label}>
                  <ValueRow label={t('paystubs.compare.recorded')} value={recorded} />
                  <ValueRow label={t('paystubs.one')} value={paid} />
                  {verdict !== '' && <VerdictTag flagged={flagged} label={verdict} />}
                </SectionCard>
              ))}
            <SectionCard title={t('paystubs.photo')}>
              <UploadState paystub={paystub} />
              {(paystub.local.imageLocalUri || paystub.imageRemotePath) && <StoredPhoto paystub={paystub} />}
            </SectionCard>
            <ActionButton
              icon="pencil"
              label={t('paystubs.edit')}
              onPress={() => navigation.navigate('PaystubForm', paystub)}
            />
            <ActionButton
              kind="danger"
              icon="delete-outline"
              label={t('paystubs.remove')}
              onPress={() => setDeleting(true)}
            />
          </>
        )}
      </Loaded>
      {deleting && (
        <ConfirmDialog
          title={t('paystubs.remove')}
          text={t('paystubs.removeWarning')}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
