import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { STRETCH_LOOKS } from '../constants/looks.js';
import { RADIUS, SIZE, SPACE, toneColors } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Touchable } from './Touchable.js';
import { Quiet, Strong } from './Typography.js';

export function BreakButtons({ onStart }) {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <Row>
      {['meal', 'rest'].map((type) => {
        const { fill, ink } = toneColors(colors, STRETCH_LOOKS[type].tone);
        const [label, pay] = [t(`breaks.${type}`), t(`breaks.pay.${type}`)];
        return (
          <Touchable
            key={type}
            aria-label={label}
            accessibilityHint={pay}
            onPress={() => onStart(type)}
            style={[styles.button, { backgroundColor: fill, borderColor: ink }]}
          >
            <Icon name={STRETCH_LOOKS[type].icon} color={ink} />
            <View>
              <Strong style={{ color: ink }}>{label}</Strong>
              <Quiet style={{ color: ink }}>{pay}</Quiet>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: SIZE.breakButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    borderRadius: RADIUS.button,
    borderWidth: SIZE.outline,
  },
});
