import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme.js';
import { ActionButton } from './ActionButton.js';
import { Notice } from './Notice.js';
import { Overlay } from './Overlay.js';
import { Body, Title } from './Typography.js';

/** A question and its answers. A tap outside does not close it: that could be the second half of a bounce. */
export function ChoiceDialog({ title, text, problem, choices, onDismiss }) {
  return (
    <Overlay>
      <Dialog visible dismissable={false} dismissableBackButton onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView role="dialog" aria-modal aria-label={title} contentContainerStyle={styles.content}>
          <Title>{title}</Title>
          {text && <Body>{text}</Body>}
          {problem && <Notice tone="problem" text={problem} />}
          {choices.map((choice, index) => (
            <ActionButton key={index} {...choice} />
          ))}
        </ScrollView>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1, maxHeight: '100%', marginHorizontal: SPACE.medium, borderRadius: RADIUS.sheet },
  content: { gap: SPACE.medium, padding: SPACE.medium, paddingTop: 0 },
});
