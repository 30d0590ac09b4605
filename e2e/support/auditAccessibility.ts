import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { sizes } from '../../src/theme/tokens';

// The rules that have a meaning on a phone. The others concern documents and keyboards.
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];

export interface Violation {
  rule: string;
  element: string;
  detail?: string;
}

/** Runs in the page. */
function findSmallTargets(minSize: number): Violation[] {
  const controls = document.querySelectorAll<HTMLElement>(
    'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]',
  );
  return [...controls]
    .filter(control => control.checkVisibility())
    .filter(
      control => Math.min(control.offsetWidth, control.offsetHeight) < minSize,
    )
    .map(control => ({
      rule: 'touch-target',
      element: control.ariaLabel ?? control.innerText,
      detail: `${control.offsetWidth}x${control.offsetHeight}`,
    }));
}

export async function auditAccessibility(page: Page): Promise<Violation[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .exclude('.status-bar')
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(node => ({
        rule: id,
        element: node.html,
        detail: node.failureSummary,
      })),
    ),
    ...(await page.evaluate(findSmallTargets, sizes.touchTarget)),
  ];
}
