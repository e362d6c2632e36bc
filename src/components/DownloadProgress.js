import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useWording } from '../i18n/useWording.js';
import { SectionCard } from './SectionCard.js';
import { Body } from './Typography.js';
import { usePaint } from './usePaint.js';

/** `download` is `{received, total}`, or null before the first page has come. */
export function DownloadProgress({ download }) {
  const { t, number } = useWording();
  const paint = usePaint();
  return (
    <SectionCard title={t('sync.downloading')}>
      <View>
        <ProgressBar
          aria-label={t('sync.downloading')}
          indeterminate={!download}
          style={paint.fill.outlineVariant}
          progress={download ? download.received / download.total : 0}
        />
      </View>
      {download && (
        <Body>
          {t('sync.progress', { received: number(download.received), total: number(download.total) })}
        </Body>
      )}
    </SectionCard>
  );
}
