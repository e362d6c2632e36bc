import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Small } from './Typography.js';
import { usePaint } from './usePaint.js';

export function Tag({ icon, tone, label }) {
  const paint = usePaint();
  const { fill, ink } = TONES[tone];
  return (
    <View style={[styles.tag, paint.fill[fill]]}>
      <Icon name={icon} ink={ink} size="small" />
      <Small ink={ink} style={styles.label}>
        {label}
      </Small>
    </View>
  );
}

export const VerdictTag = ({ flagged, label }) => (
  <Tag icon={flagged ? 'alert-outline' : 'check'} tone={flagged ? 'problem' : 'done'} label={label} />
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.tight,
    padding: SPACE.tight,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
