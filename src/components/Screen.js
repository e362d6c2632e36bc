import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISPLAY_TEXT_SCALE, RADIUS, SIZE, SPACE } from '../constants/theme.js';
import { useWording } from '../i18n/useWording.js';
import { Footer } from './Footer.js';
import { Icon } from './Icon.js';
import { IconAction } from './IconAction.js';
import { Title } from './Typography.js';
import { usePaint } from './usePaint.js';

const AddIcon = () => <Icon name="plus" ink="onPrimary" />;

/** A title, scrolling content, and a footer that stays above the keyboard. `add` is the round + button. */
export function Screen({ title, onBack, corner, footer, add, inTabs = false, children }) {
  const { t } = useWording();
  const paint = usePaint();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, paint.fill.background]}>
      <View
        style={[
          styles.page,
          { paddingTop: top, paddingLeft: left, paddingRight: right, marginBottom: inTabs ? 0 : bottom },
        ]}
      >
        <View style={[styles.header, onBack && styles.headerWithBack]}>
          {onBack && <IconAction icon="arrow-left" label={t('common.back')} onPress={onBack} />}
          <Title maxFontSizeMultiplier={DISPLAY_TEXT_SCALE} style={styles.title}>
            {title}
          </Title>
          {corner}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[styles.content, add && styles.aboveAdd]}
        >
          {children}
        </ScrollView>
        {footer && <Footer>{footer}</Footer>}
        {add && (
          <FAB
            icon={AddIcon}
            animated={false}
            accessibilityLabel={add.label}
            onPress={add.onPress}

            style={[styles.add, paint.fill.primary]}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: { flex: 1, width: '100%', maxWidth: SIZE.content, alignSelf: 'center' },
  header: {
    minHeight: SIZE.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.medium,
  },
  headerWithBack: { paddingLeft: SPACE.tight },
  title: { flexShrink: 1 },
  content: { gap: SPACE.small, paddingHorizontal: SPACE.medium, paddingBottom: SPACE.medium },
  aboveAdd: { paddingBottom: SIZE.addButtonRoom },
  add: { position: 'absolute', right: SPACE.medium, bottom: SPACE.medium, borderRadius: RADIUS.round },
});
