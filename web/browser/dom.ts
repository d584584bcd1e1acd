/** Returns the element that matches `selector`, which the server always renders. */
export function getElement<Target extends Element = HTMLElement>(
  selector: string,
  root: ParentNode = document,
): Target {
  const element = root.querySelector<Target>(selector);
  if (!element) throw new Error(`No element matches selector ${selector}`);
  return element;
}

export function listElements<Target extends Element = HTMLElement>(selector: string): Target[] {
  return Array.from(document.querySelectorAll<Target>(selector));
}

/** Returns a copy of the first element inside the `template` that matches `selector`. */
export function cloneTemplate(selector: string): HTMLElement {
  return getElement('*', document.importNode(getElement<HTMLTemplateElement>(selector).content, true));
}

/** Skips an unchanged text, which a live region would announce again. */
export function setText(element: Element, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

/** Calls `listener` for clicks inside any element that matches `selector`, including elements added later. */
export function delegateClick(selector: string, listener: (element: HTMLElement) => void): void {
  document.addEventListener('click', ({ target }) => {
    const element = target instanceof Element && target.closest<HTMLElement>(selector);
    if (element) listener(element);
  });
}

/** An animation frame's callback runs before its paint, and a task queued from it runs after. */
export function runAfterNextPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback));
}
