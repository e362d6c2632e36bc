import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { ActionButton } from './ActionButton.js';
import { Icon } from './Icon.js';
import { SectionCard } from './SectionCard.js';
import { Body } from './Typography.js';

export function EmptyState({ icon, text, action }) {
  return (
    <SectionCard style={styles.card}>
      <Icon name={icon} size="large" />
      <Body style={styles.text}>{text}</Body>
      {action && <ActionButton kind="main" style={styles.action} {...action} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.medium, paddingVertical: SPACE.large },
  text: { textAlign: 'center' },
  action: { alignSelf: 'stretch' },
});
