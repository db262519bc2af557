import { expect, type Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'link', 'tab', 'checkbox', 'switch', 'radio', 'textbox'];
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map(role => `[role=${role}]`),
  'button',
  'a[href]',
  'input',
  'textarea',
].join();
const MAX_MARKUP_LENGTH = 300;

/**
 * Returns the markup of each visible control of `page` that has no accessible name. A placeholder
 * or a value does not count as the name of a text box.
 */
function findUnlabelledControls(page: Page): Promise<string[]> {
  return page.evaluate(
    ([selector, maxLength]) => {
      function getName(node: Node, control: Node): string {
        if (!(node instanceof Element)) return node.textContent?.trim() ?? '';
        if (node.ariaHidden === 'true') return '';
        const formLabels = node instanceof HTMLInputElement ? node.labels : null;
        const labels = node.ariaLabelledByElements ?? Array.from(formLabels ?? []);
        const content = node.matches('textarea') ? [] : Array.from(node.childNodes);
        // A label can contain its own control.
        const sources = [...labels, ...content].filter(source => source !== control);
        return node.ariaLabel?.trim() || sources.map(source => getName(source, control)).join('');
      }

      return Array.from(document.querySelectorAll(selector))
        .filter(control => control.checkVisibility({ visibilityProperty: true }))
        .filter(
          control => !control.closest('[aria-hidden=true]') && getName(control, control) === ''
        )
        .map(control => control.outerHTML.replace(/ (class|style)="[^"]*"/g, ''))
        .map(markup => markup.slice(0, maxLength));
    },
    [CONTROL_SELECTOR, MAX_MARKUP_LENGTH] as const
  );
}

/** Fails the test, without stopping it, if an open page of `pages` has an unlabelled control. */
export async function expectLabelledControls(pages: Page[]): Promise<void> {
  const openPages = pages.filter(page => !page.isClosed());
  const controls = await Promise.all(openPages.map(findUnlabelledControls));
  expect.soft(controls.flat(), 'controls without an accessible name').toEqual([]);
}
