import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SIZE, SPACE, toneColors, TYPE } from '../constants/theme.js';
import { Icon } from './Icon.js';

export function Tag({ icon, tone, label }) {
  const { fill, ink } = toneColors(useTheme().colors, tone);
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      <Icon name={icon} color={ink} size={SIZE.smallIcon} />
      <Text style={[styles.label, { color: ink }]}>{label}</Text>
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
  label: { ...TYPE.tag, flexShrink: 1 },
});
