import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../constants/theme.js';
import { jobOrderName, joined } from '../i18n/phrases.js';
import { useWording } from '../i18n/useWording.js';
import { ChoiceDialog } from './ChoiceDialog.js';
import { Icon } from './Icon.js';
import { IconAction } from './IconAction.js';
import { SectionCard } from './SectionCard.js';
import { Touchable } from './Touchable.js';
import { Strong } from './Typography.js';

export function JobOrderPicker({ jobOrder, options, locked = false, onChoose, onManage }) {
  const words = useWording();
  const { t } = words;
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const name = jobOrderName(words, jobOrder);
  const choiceOf = (option) => ({
    label: joined(jobOrderName(words, option), words.date(option.startDate)),
    icon: option.id === jobOrder?.id ? 'check' : undefined,
    onPress() {
      close();
      onChoose(option.id);
    },
  });
  return (
    <SectionCard style={styles.card}>
      <Touchable
        aria-label={`${t('jobOrders.one')}: ${name}`}
        disabled={locked}
        onPress={() => setChoosing(true)}
        style={styles.current}
      >
        <Strong numberOfLines={2} style={styles.name}>
          {name}
        </Strong>
        {!locked && <Icon name="menu-down" />}
      </Touchable>
      {onManage && <IconAction icon="pencil" label={t('jobOrders.title')} onPress={onManage} />}
      {choosing && (
        <ChoiceDialog
          title={t('jobOrders.choose')}
          choices={[...options.map(choiceOf), { label: t('common.cancel'), onPress: close }]}
          onDismiss={close}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  current: {
    flex: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.medium,
    paddingRight: SPACE.small,
  },
  name: { flex: 1 },
});
