import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MINIMUM_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, select, textarea, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio], [role=switch], [role=menuitem]';
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
];

/** Lists unlabelled controls and text below WCAG AA contrast. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} in ${node.html.slice(0, 300)}`),
  );
}

/** Lists the visible controls that are narrower or lower than 44 pt. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minimumSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .map((control) => ({ control, box: control.getBoundingClientRect() }))
        .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < minimumSize)
        .map(
          ({ control, box }) =>
            `target of ${box.width} x ${box.height}: ${control.ariaLabel ?? control.textContent}`,
        ),
    MINIMUM_TARGET_SIZE,
  );
}
