import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SIZE, SPACE, toneColors } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Touchable } from './Touchable.js';

/** Chips of which one can be chosen. `options` are `{value, label}`. */
export function Choices({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        const { fill, ink } = toneColors(colors, chosen ? 'info' : 'plain');
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.chip, { backgroundColor: fill, borderColor: chosen ? ink : colors.outline }]}
          >
            {chosen && <Icon name="check" color={ink} size={SIZE.smallIcon} />}
            <Text variant="titleSmall" style={[styles.label, { color: ink }]}>
              {option.label}
            </Text>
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
