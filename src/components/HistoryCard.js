import { View } from 'react-native';
import { describeHistory } from '../i18n/historyPhrases.js';
import { useWording } from '../i18n/useWording.js';
import { SectionCard } from './SectionCard.js';
import { Body, Quiet, Strong } from './Typography.js';

export function HistoryCard({ entries, ...context }) {
  const words = useWording();
  return (
    <SectionCard title={words.t('history.title')}>
      {entries.length === 0 && <Quiet>{words.t('history.none')}</Quiet>}
      {describeHistory(words, entries, context).map(({ key, when, lines, reason }) => (
        <View key={key} accessible>
          <Quiet>{when}</Quiet>
          {lines.map((line, index) => (
            <Body key={index}>{line}</Body>
          ))}
          <Strong>{reason}</Strong>
        </View>
      ))}
    </SectionCard>
  );
}
