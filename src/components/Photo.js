import { Image, StyleSheet } from 'react-native';
import { SIZE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';

export function Photo({ uri }) {
  return (
    <Image
      accessible
      accessibilityLabel={useWording().t('paystubs.photoOf')}
      source={{ uri }}
      resizeMode="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({ photo: { height: SIZE.photo } });
