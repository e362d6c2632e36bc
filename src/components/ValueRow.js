import { Row } from './Layout.js';
import { Body, Strong } from './Typography.js';

export function ValueRow({ label, value }) {
  return (
    <Row spread accessible>
      <Body>{label}</Body>
      <Strong>{value}</Strong>
    </Row>
  );
}
