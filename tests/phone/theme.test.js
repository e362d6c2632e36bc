import color from 'color';
import { THEMES, TONES } from '../../src/constants/theme.js';

const contrast = (ink, fill) => color(ink).contrast(color(fill));

describe.each(Object.entries(THEMES))('in the %s theme', (_, { colors }) => {
  test.each(['clockIn', 'clockOut', 'endBreak'])('the label of %s reaches 7:1', (action) => {
    expect(contrast(colors.onPunch, colors[action])).toBeGreaterThanOrEqual(7);
  });

  test.each(['onSurface', 'onSurfaceVariant', 'primary', 'error'])(
    '%s text reaches 4.5:1 on every ground',
    (ink) => {
      for (const ground of ['background', 'surface', 'surfaceVariant'])
        expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(Object.keys(TONES))('%s tags and notices reach 4.5:1', (tone) => {
    const { ink, fill } = TONES[tone];
    expect(contrast(colors[ink], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
