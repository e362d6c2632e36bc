import { StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconAction({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: SIZE.target, height: SIZE.target, alignItems: 'center', justifyContent: 'center' },
});
