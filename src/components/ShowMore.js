import { useState } from 'react';
import { useWording } from '../i18n/useWording.js';
import { ActionButton } from './ActionButton.js';

/** Draws `children(items)` for the `first` few, and for all on request, so that a whole season opens quickly. */
export function ShowMore({ items, first, children }) {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, first);
  return (
    <>
      {children(shown)}
      {shown.length < items.length && (
        <ActionButton
          icon="chevron-down"
          label={t('common.showAll', { total: items.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
