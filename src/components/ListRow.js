import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Fill } from './Layout.js';
import { Touchable } from './Touchable.js';
import { Quiet, Strong } from './Typography.js';

export function ListRow({ icon, title, detail, trailing = 'chevron-right', trailingSize, ...props }) {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={styles.row} {...props}>
      <Icon name={icon} ink="onSurfaceVariant" />
      <Fill>
        <Strong>{title}</Strong>
        {detail && <Quiet>{detail}</Quiet>}
      </Fill>
      {props.onPress && <Icon name={trailing} size={trailingSize} />}
    </Frame>
  );
}

/** The whole row is the switch, which a gloved thumb can hit. */
export function SwitchRow({ value, onChange, ...props }) {
  const trailing = value ? 'toggle-switch' : 'toggle-switch-off-outline';
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={props.title}
      trailing={trailing}
      trailingSize="large"
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.target, flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
});
