import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TONES } from '../constants/theme.js';
import { ActionButton } from './ActionButton.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Label } from './Typography.js';
import { usePaint } from './usePaint.js';

const ICONS = { info: 'information-outline', waiting: 'alert-outline', problem: 'alert-circle-outline' };

export function Notice({ tone = 'waiting', text, actions }) {
  const paint = usePaint();
  const { fill, ink } = TONES[tone];
  return (
    <Column style={[styles.notice, paint.fill[fill]]}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} ink={ink} />
        <Label role="alert" accessibilityLiveRegion="polite" ink={ink} style={styles.text}>
          {text}
        </Label>
      </View>
      {actions && (
        <Row>
          {actions.map((action) => (
            <ActionButton key={action.label} style={styles.action} {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.small, borderRadius: RADIUS.card },
  message: { flexDirection: 'row', gap: SPACE.small },
  text: { flex: 1, alignSelf: 'center' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
