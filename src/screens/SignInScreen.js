import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { readContact } from '../../core/contact.js';
import { Refusal } from '../../core/refusal.js';
import { ActionButton } from '../components/ActionButton.js';
import { ChoiceDialog } from '../components/ChoiceDialog.js';
import { Choices } from '../components/Choices.js';
import { SaveBar } from '../components/SaveBar.js';
import { Screen } from '../components/Screen.js';
import { TextField } from '../components/TextField.js';
import { Welcome } from '../components/Welcome.js';
import { useAccount, usePreference } from '../hooks/useAccount.js';
import { useAction } from '../hooks/useAction.js';
import { useWording } from '../i18n/useWording.js';
import { LANGUAGES } from '../i18n/wording.js';

const COUNTRIES = ['MX', 'US'];
const TYPING_FAULTS = [
  'contact_required',
  'bad_email',
  'bad_phone',
  'email_unavailable',
  'sms_unavailable',
  'code_length',
  'wrong_code',
  'code_expired',
  'too_many_tries',
];

/** It has a `navigation` only when an expired sign-in is being renewed. */
export function SignInScreen({ navigation }) {
  const { t, language } = useWording();
  const account = useAccount();
  const { control, getValues, setValue, setError, clearErrors } = useForm({
    defaultValues: { contact: usePreference(account.contact) ?? '', code: '' },
  });
  const [sentTo, setSentTo] = useState(null);

  const step = useAction(async (work) => {
    clearErrors();
    await work().catch((error) => {
      if (!TYPING_FAULTS.includes(error.code)) throw error;
      setError(sentTo ? 'code' : 'contact', { message: error.code });
    });
  });

  const sendCode = (country) =>
    step.run(async () => {
      const contact = sentTo ?? readContact(getValues('contact'), country);
      await account.requestCode(contact);
      setValue('code', '');
      setSentTo(contact);
    });

  const signIn = () =>
    step.run(async () => {
      const code = getValues('code').replace(/\D/g, '');
      if (code.length !== 6) throw new Refusal('code_length');
      await account.signIn(sentTo, code);
      navigation?.goBack();
    });

  const submit = sentTo ? signIn : () => sendCode();
  const needsCountry = step.error?.code === 'country_needed';
  const countries = COUNTRIES.map((country) => ({
    label: t(`signIn.countries.${country}`),
    onPress: () => sendCode(country),
  }));
  const action = { run: submit, busy: step.busy, error: !needsCountry && step.error };

  return (
    <Screen
      title={t('appName')}
      onBack={navigation?.goBack}
      footer={
        <SaveBar action={action} icon="arrow-right" label={t(sentTo ? 'signIn.submit' : 'signIn.sendCode')} />
      }
    >
      <Welcome />
      <Choices
        label={t('settings.language')}
        options={LANGUAGES}
        value={language}
        onChange={(chosen) => step.run(() => account.setLanguage(chosen))}
      />
      {sentTo ? (
        <>
          <TextField
            key="code"
            control={control}
            name="code"
            label={t('signIn.code')}
            hint={t('signIn.sentTo', { contact: sentTo.email ?? sentTo.phone })}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={submit}
          />
          <ActionButton label={t('signIn.resend')} onPress={sendCode} />
          <ActionButton label={t('signIn.change')} onPress={() => setSentTo(null)} />
        </>
      ) : (
        <>
          <TextField
            key="contact"
            control={control}
            name="contact"
            label={t('signIn.contact')}
            hint={t('signIn.contactHint')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        </>
      )}
      {needsCountry && (
        <ChoiceDialog
          title={t('signIn.whichCountry')}
          text={t('signIn.otherCountry')}
          choices={[...countries, { label: t('common.cancel'), onPress: step.clear }]}
          onDismiss={step.clear}
        />
      )}
    </Screen>
  );
}
