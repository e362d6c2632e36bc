import { StyleSheet, useWindowDimensions } from 'react-native';
import { PUNCH_LOOKS } from '../constants/looks.js';
import { DISPLAY_TEXT_SCALE, RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { Figure } from './Typography.js';
import { usePaint } from './usePaint.js';

export function PunchButton({ state, onPress }) {
  const paint = usePaint();
  const { action, icon } = PUNCH_LOOKS[state];
  const label = useWording().t(`clock.${action}`);
  const size = SIZE.punchButton * Math.min(Math.max(useWindowDimensions().fontScale, 1), DISPLAY_TEXT_SCALE);
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(action)}
      style={[styles.button, paint.fill[action], paint.edge.punchRing, { width: size, height: size }]}
    >
      <Icon name={icon} ink="onPunch" size="large" />
      <Figure maxFontSizeMultiplier={DISPLAY_TEXT_SCALE} ink="onPunch" style={styles.label}>
        {label}
      </Figure>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.medium,
    marginBottom: SPACE.small,
    borderRadius: RADIUS.round,
    borderWidth: SIZE.punchRing,
  },
  label: { textAlign: 'center' },
});
