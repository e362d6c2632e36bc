import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE, toneColors } from '../constants/theme.js';
import { ActionButton } from './ActionButton.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';

const ICONS = { info: 'information-outline', waiting: 'alert-outline', problem: 'alert-circle-outline' };

export function Notice({ tone = 'waiting', text, actions }) {
  const { fill, ink } = toneColors(useTheme().colors, tone);
  return (
    <Column style={[styles.notice, { backgroundColor: fill }]}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} color={ink} />
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          variant="titleSmall"
          style={[styles.text, { color: ink }]}
        >
          {text}
        </Text>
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
