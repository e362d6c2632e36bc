import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Footer } from './Footer.js';
import { IconAction } from './IconAction.js';
import { Overlay } from './Overlay.js';
import { Title } from './Typography.js';
import { UnsavedDialog } from './UnsavedDialog.js';
import { usePaint } from './usePaint.js';

/** A short form over the screen. Closing it asks first if something was typed. */
export function Sheet({ title, isDirty, onClose, footer, children }) {
  const { t } = useWording();
  const paint = usePaint();
  const [asking, setAsking] = useState(false);
  const close = () => (isDirty ? setAsking(true) : onClose());
  return (
    <>
      <Overlay>
        <Modal
          visible
          onDismiss={close}
          overlayAccessibilityLabel={t('common.cancel')}
          style={styles.frame}
          contentContainerStyle={[styles.sheet, paint.fill.surface]}
        >
          <View role="dialog" aria-modal aria-label={title} style={styles.body}>
            <View style={styles.header}>
              <Title style={styles.title}>{title}</Title>
              <IconAction icon="close" label={t('common.close')} onPress={close} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            <Footer>{footer}</Footer>
          </View>
        </Modal>
      </Overlay>
      {asking && <UnsavedDialog onStay={() => setAsking(false)} onLeave={onClose} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', paddingTop: SPACE.small },
  // On iOS Paper draws two layers: flexShrink bounds the outer one, and maxHeight the inner.
  sheet: {
    flexShrink: 1,
    maxHeight: '100%',
    width: '100%',
    maxWidth: SIZE.content,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  body: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.tight, paddingLeft: SPACE.medium },
  title: { flex: 1 },
  content: { gap: SPACE.small, padding: SPACE.medium, paddingTop: 0 },
});
