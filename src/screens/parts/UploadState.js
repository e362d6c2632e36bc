import { SaveBar } from '../../components/SaveBar.js';
import { Tag } from '../../components/Tag.js';
import { UPLOAD_LOOKS } from '../../constants/looks.js';
import { useAction } from '../../hooks/useAction.js';
import { useTimebook } from '../../hooks/useTimebook.js';
import { useWording } from '../../i18n/useWording.js';

export function UploadState({ paystub: { id, local, imageRemotePath } }) {
  const { t } = useWording();
  const { paystubs } = useTimebook();
  const retry = useAction(() => paystubs.retryUpload(id));
  const state = local.uploadState ?? (imageRemotePath ? 'uploaded' : 'none');
  return (
    <>
      <Tag label={t(`paystubs.upload.${state}`)} {...UPLOAD_LOOKS[state]} />
      {state === 'failed' && <SaveBar action={retry} kind="plain" icon="refresh" label={t('common.retry')} />}
    </>
  );
}
