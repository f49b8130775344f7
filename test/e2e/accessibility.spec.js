import AxeBuilder from '@axe-core/playwright';
import { tours, waitForIdleScreen } from '../screens/tours.js';
import { expect, test } from './support/fixtures.js';

const assertAccessible = async ({ page }, screenName) => {
  await waitForIdleScreen(page);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
  expect.soft(seriousViolations, screenName).toEqual([]);
};

test.use({ serverOptions: { template: 'demo' } });

test.describe('Accessibility', () => {
  test.slow();
  for (const { name, runTour } of tours) {
    test(`${name} screens`, ({ openPhone, server }) =>
      runTour({ openPhone, server, inspectScreen: assertAccessible }));
  }
});
