import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../assets/icon.png';
import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Fill } from './Layout.js';
import { Body } from './Typography.js';

export function Welcome() {
  return (
    <View style={styles.welcome}>
      <Image source={appIcon} aria-hidden style={styles.icon} />
      <Fill>
        <Body>{useWording().t('signIn.pitch')}</Body>
      </Fill>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium, marginBottom: SPACE.small },
  icon: { width: SIZE.appIcon, height: SIZE.appIcon, borderRadius: RADIUS.sheet },
});
