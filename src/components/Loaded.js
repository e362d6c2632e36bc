import { useWording } from '../i18n/useWording.js';
import { Notice } from './Notice.js';
import { Spinner } from './Spinner.js';

/** Draws `children(data)` once a read has finished. A failed read is an error, never an empty list. */
export function Loaded({ query, children }) {
  const { t, problem } = useWording();
  if (query.error)
    return (
      <Notice
        tone="problem"
        text={problem(query.error, 'read_failed')}
        actions={[{ label: t('common.retry'), onPress: query.refetch }]}
      />
    );
  if (query.data === undefined) return <Spinner />;
  return children(query.data);
}
