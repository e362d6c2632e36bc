import { StyleSheet } from 'react-native';
import { BADGE_LOOKS } from '../constants/looks.js';
import { SIZE, SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Tag } from './Tag.js';
import { Touchable } from './Touchable.js';

export function SyncBadge({ states, counts, onPress }) {
  const { t } = useWording();
  const labels = states.map((state) => t(`badge.${state}`, { count: counts[state] }));
  return (
    <Touchable aria-label={`${t('sync.title')}: ${labels.join(', ')}`} onPress={onPress} style={styles.badge}>
      {states.map((state, index) => (
        <Tag key={state} label={labels[index]} {...BADGE_LOOKS[state]} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flex: 1,
    minWidth: '55%',
    minHeight: SIZE.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.tight,
    paddingVertical: SPACE.tight,
  },
});
