import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRETCH_LOOKS } from '../constants/looks.js';
import { RADIUS, SIZE, SPACE, TONES } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Touchable } from './Touchable.js';
import { Quiet, Strong } from './Typography.js';
import { usePaint } from './usePaint.js';

export const BreakButtons = memo(function BreakButtons({ onStart }) {
  const { t } = useWording();
  const paint = usePaint();
  return (
    <Row>
      {['meal', 'rest'].map((type) => {
        const { fill, ink } = TONES[STRETCH_LOOKS[type].tone];
        const [label, pay] = [t(`breaks.${type}`), t(`breaks.pay.${type}`)];
        return (
          <Touchable
            key={type}
            aria-label={label}
            accessibilityHint={pay}
            onPress={() => onStart(type)}
            style={[styles.button, paint.fill[fill], paint.edge[ink]]}
          >
            <Icon name={STRETCH_LOOKS[type].icon} ink={ink} />
            <View>
              <Strong ink={ink}>{label}</Strong>
              <Quiet ink={ink}>{pay}</Quiet>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
});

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
