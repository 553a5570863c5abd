/** These run inside the page, so each stands alone. Each answers with what it found wrong, in words. */

/** WCAG 2.2 A and AA, and axe's best practices. */
export async function axeFaults() {
  // axe gives no verdict on text over a gradient, so each is replaced by its end, where contrast is lowest.
  for (const { style } of document.querySelectorAll('[style*=linear-gradient]'))
    style.background = style.backgroundImage.match(/rgba?\(.*?\)/g).at(-1);
  const { violations } = await window.axe.run({
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'],
    resultTypes: ['violations'],
    selectors: false,
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')} ${failureSummary}`,
    ),
  );
}

/** Text that is cut off, leaves its box, breaks inside a word or lies over other text, and sideways scrolling. */
export function layoutFaults() {
  const SLACK = 1.5;
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = [];
  const drawn = [];
  const range = document.createRange();
  const overlap = (a, b, from, to) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK;
  const leaves = (a, b, from, to) => a[from] < b[from] - SLACK || a[to] > b[to] + SLACK;

  /** A font's box is taller than its letters. */
  function linesOf(node, from = 0, to = node.length) {
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()]
      .filter(({ width }) => width > SLACK)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }));
  }

  /** Follows a word outwards as far as the view that scrolls it, and answers with that view. */
  function contain(word, element, name) {
    for (let box = element; box !== document.body; box = box.parentElement) {
      const { overflowX, overflowY, borderLeftWidth, position } = getComputedStyle(box);
      const edges = box.getBoundingClientRect();
      if (overflowX === 'auto' && box.scrollWidth > box.clientWidth + SLACK)
        faults.push(`${name} scrolls sideways`);
      else if ((overflowX !== 'visible' || borderLeftWidth !== '0px') && leaves(word, edges, 'left', 'right'))
        faults.push(`${name} does not fit its box`);
      if (['hidden', 'clip'].includes(overflowY) && leaves(word, edges, 'top', 'bottom'))
        faults.push(`${name} is cut off`);
      if (overflowY === 'auto' || ['sticky', 'fixed'].includes(position)) return box;
    }
  }

  const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    const element = node.parentElement;
    const forReadersOnly = element.getBoundingClientRect().height <= 1;
    if (
      forReadersOnly ||
      element.closest('[inert]') ||
      !element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
    )
      continue;
    // A tile of the calendar is as large as its job is long. It may shorten what its label says in full.
    if (element.closest('button[aria-label]') && getComputedStyle(element).textOverflow === 'ellipsis')
      continue;
    // An email address or a link may be wider than a phone.
    const mayBreak = /@|:\/\//.test(node.data);
    const name = `“${element.textContent.slice(0, 60)}”`;
    for (const { 0: letters, index } of node.data.matchAll(/[^\s\-–/]+/g)) {
      const lines = linesOf(node, index, index + letters.length);
      if (!mayBreak && lines.at(-1)?.top > lines[0]?.bottom)
        faults.push(`${name} breaks inside “${letters}”`);
      for (const line of lines) drawn.push({ ...line, name, node, scroller: contain(line, element, name) });
    }
  }
  for (const [index, a] of drawn.entries())
    for (const b of drawn.slice(index + 1))
      if (
        a.node !== b.node &&
        a.scroller === b.scroller &&
        overlap(a, b, 'left', 'right') &&
        overlap(a, b, 'top', 'bottom')
      )
        faults.push(`${a.name} lies over ${b.name}`);
  if (document.documentElement.scrollWidth > innerWidth) faults.push('The page scrolls sideways');
  return [...new Set(faults)];
}

/**
 * Watches the Tab key from the first control on. It should reach every control, each with a ring
 * around it, and nothing that is covered.
 */
export function watchTabbing() {
  const CONTROLS =
    'a[href], button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = (element) =>
    layer.contains(element) && element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const nameOf = (element) => `“${element.ariaLabel ?? (element.textContent.slice(0, 60) || element.name)}”`;
  // The sidebar is the same beside every screen, so only keyboard.spec.ts goes through it.
  const controls = [...layer.querySelectorAll(CONTROLS)].filter(
    (control) => shown(control) && !control.matches(':disabled, [aria-disabled=true], nav *'),
  );
  // The arrows reach a browser's own radio buttons, and the calendar's empty places are shortcuts to its New job.
  const waiting = new Set(
    controls.filter(({ type, ariaLabel }) => type !== 'radio' && !/^New job (at|on) /.test(ariaLabel)),
  );
  const faults = [];

  const ringed = (element) => {
    const { outlineStyle, outlineWidth } = getComputedStyle(element);
    return outlineStyle !== 'none' && outlineWidth !== '0px';
  };

  function arrive() {
    const focused = document.activeElement;
    if (waiting.size === 0 || focused === document.body) return;
    if (!shown(focused)) faults.push(`${nameOf(focused)} takes the focus while it is covered`);
    if (!waiting.delete(focused)) return;
    // A text box has its ring on the frame around it.
    const frame = focused.parentElement;
    if (![focused, frame, ...frame.querySelectorAll('*')].some(ringed))
      faults.push(`${nameOf(focused)} does not show the focus`);
  }

  for (const element of layer.querySelectorAll('[tabindex="0"]:not([role], a, button, input, textarea)'))
    if (shown(element)) faults.push(`${nameOf(element)} takes the focus and does not say what it is`);
  controls[0]?.focus();
  if (controls[0]?.tabIndex === 0) waiting.delete(controls[0]);
  document.addEventListener('keydown', arrive, true);
  return {
    left() {
      arrive();
      return waiting.size;
    },
    finish() {
      document.removeEventListener('keydown', arrive, true);
      return [
        ...faults,
        ...[...waiting].filter(shown).map((control) => `${nameOf(control)} is not reached by Tab`),
      ];
    },
  };
}
