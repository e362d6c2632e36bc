import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme.js';
import { Row } from './Layout.js';
import { SectionCard } from './SectionCard.js';
import { Figure, Quiet } from './Typography.js';

/** Big numbers, two to a row. `tiles` are `{label, value, detail?}`. */
export function FigureTiles({ tiles }) {
  return (
    <Row style={styles.grid}>
      {tiles.map(({ label, value, detail }) => (
        <SectionCard key={label} accessible style={styles.tile}>
          <Quiet>{label}</Quiet>
          <Figure ink="primary">{value}</Figure>
          {detail && <Quiet>{detail}</Quiet>}
        </SectionCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', rowGap: SPACE.small },
  tile: { flexGrow: 1, minWidth: '45%', alignItems: 'center', gap: 0, padding: SPACE.small },
});
