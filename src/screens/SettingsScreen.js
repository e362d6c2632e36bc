import { useState } from 'react';
import { Choices } from '../components/Choices.js';
import { ListRow, SwitchRow } from '../components/ListRow.js';
import { Loaded } from '../components/Loaded.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { SectionCard } from '../components/SectionCard.js';
import { Quiet } from '../components/Typography.js';
import { useAccount } from '../hooks/useAccount.js';
import { useAction } from '../hooks/useAction.js';
import { useSyncDetails } from '../hooks/useSyncStatus.js';
import { useRead } from '../hooks/useTimebook.js';
import { useWording } from '../i18n/useWording.js';
import { LANGUAGES } from '../i18n/wording.js';
import { ConfirmDialog } from './sheets/ConfirmDialog.js';

function SignOutDialog({ onClose }) {
  const { t } = useWording();
  const account = useAccount();
  const { unsent } = useSyncDetails();
  const text = [unsent && `${unsent} ${t('settings.signOutPending')}`, t('settings.signOutText')]
    .join(' ')
    .trim();
  return (
    <ConfirmDialog title={t('settings.signOut')} text={text} onConfirm={account.signOut} onClose={onClose} />
  );
}

export function SettingsScreen({ navigation }) {
  const { t, language, problem } = useWording();
  const account = useAccount();
  const user = useRead(['user'], (timebook) => timebook.readUser());
  const change = useAction();
  const [asking, setAsking] = useState(null);
  const close = () => setAsking(null);

  return (
    <Screen inTabs title={t('tabs.Settings')}>
      {change.error && <Notice tone="problem" text={problem(change.error)} />}
      <SectionCard title={t('settings.language')}>
        <Choices
          label={t('settings.language')}
          options={LANGUAGES}
          value={language}
          onChange={(chosen) => change.run(() => account.setLanguage(chosen))}
        />
      </SectionCard>
      <SectionCard>
        <Loaded query={user}>
          {({ locationEnabled }) => (
            <SwitchRow
              icon="map-marker-outline"
              title={t('settings.location')}
              detail={t('settings.locationHint')}
              value={locationEnabled}
              onChange={(enabled) => change.run(() => account.setLocationEnabled(enabled))}
            />
          )}
        </Loaded>
        <ListRow
          icon="file-document-outline"
          title={t('jobOrders.title')}
          onPress={() => navigation.navigate('JobOrders')}
        />
        <ListRow
          icon="cloud-sync-outline"
          title={t('sync.title')}
          onPress={() => navigation.navigate('Sync')}
        />
      </SectionCard>
      <SectionCard title={t('settings.account')}>
        <Quiet>{account.contact()}</Quiet>
        <ListRow icon="logout" title={t('settings.signOut')} onPress={() => setAsking('signOut')} />
        <ListRow
          icon="delete-outline"
          title={t('settings.deleteAccount')}
          onPress={() => setAsking('delete')}
        />
      </SectionCard>
      {asking === 'signOut' && <SignOutDialog onClose={close} />}
      {asking === 'delete' && (
        <ConfirmDialog
          title={t('settings.deleteAccount')}
          text={t('settings.deleteText')}
          label={t('settings.deleteConfirm')}
          afterFailure={t('settings.notDeleted')}
          onConfirm={account.deleteAccount}
          onClose={close}
        />
      )}
    </Screen>
  );
}
