import { StyleSheet } from 'react-native';
import { instantOf, twoDigits } from '../../../core/time.js';
import { Timer } from '../../components/Typography.js';
import { DISPLAY_TEXT_SCALE } from '../../constants/theme.js';
import { useFromNow } from '../../hooks/useTime.js';
import { useWording } from '../../i18n/useWording.js';

/** Counts from a stored punch, so it is right again after a kill or a reboot. */
export function RunningTimer({ since }) {
  const { duration } = useWording();
  const seconds = useFromNow((now) =>
    since ? Math.max(0, Math.floor((instantOf(now) - instantOf(since)) / 1000)) : 0,
  );
  const text = `${duration(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
  return (
    <Timer maxFontSizeMultiplier={DISPLAY_TEXT_SCALE} style={styles.timer}>
      {text}
    </Timer>
  );
}

const styles = StyleSheet.create({ timer: { textAlign: 'center' } });
