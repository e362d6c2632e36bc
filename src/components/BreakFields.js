import { breakTitle } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { ActionButton } from './ActionButton.js';
import { Choices } from './Choices.js';
import { FieldFrame } from './FieldFrame.js';
import { Notice } from './Notice.js';
import { PunchField } from './PunchField.js';

export function BreakFields({ draft, shift, offsetAt, onChange }) {
  const words = useWording();
  const { t } = words;
  const set = (fields) => onChange({ ...draft, ...fields });
  const stored = shift.breaks.find(({ id }) => id === draft.id);
  if (draft.deleted)
    return (
      <Notice
        text={t('breaks.willRemove')}
        actions={[{ label: t('breaks.keep'), onPress: () => set({ deleted: false }) }]}
      />
    );
  const kinds = ['meal', 'rest'].map((type) => ({ value: type, label: breakTitle(words, { type }) }));
  return (
    <>
      <FieldFrame label={t('breaks.kind')}>
        <Choices
          label={t('breaks.kind')}
          options={kinds}
          value={draft.type}
          onChange={(type) => set({ type })}
        />
      </FieldFrame>
      {['start', 'end'].map((name) => (
        <PunchField
          key={name}
          label={t(`breaks.${name}`)}
          picked={draft[name]}
          reference={stored?.[name] ?? shift.clockIn}
          offsetAt={offsetAt}
          onChange={(picked) => set({ [name]: picked })}
        />
      ))}
      {(stored || !shift.clockIn) && (
        <ActionButton
          kind="danger"
          icon="delete-outline"
          label={t('breaks.remove')}
          onPress={() => set({ deleted: true })}
        />
      )}
    </>
  );
}
