import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE, TONES } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Touchable } from './Touchable.js';
import { Label } from './Typography.js';
import { usePaint } from './usePaint.js';

/** Chips of which one can be chosen. `options` are `{value, label}`. */
export function Choices({ label, options, value, onChange }) {
  const paint = usePaint();
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        const { fill, ink } = TONES[chosen ? 'info' : 'plain'];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, paint.fill[fill], paint.edge[chosen ? ink : 'outline']]}
          >
            {chosen && <Icon name="check" ink={ink} size="small" />}
            <Label ink={ink} style={styles.label}>
              {option.label}
            </Label>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZE.target,
    maxWidth: '100%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    padding: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
