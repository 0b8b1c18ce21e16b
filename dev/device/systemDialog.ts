export function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  properties: Partial<HTMLElementTagNameMap[TagName]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[TagName] {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/**
 * Stands in for a screen of the operating system. Resolves to true if a submit button in `content`
 * closed the dialog, and to false if the user dismissed it.
 */
export function showSystemDialog(
  title: string,
  content: Node[],
  dismissLabel = 'Close'
): Promise<boolean> {
  return new Promise((resolve) => {
    const form = createElement(
      'form',
      { method: 'dialog', onsubmit: () => resolve(true) },
      createElement('h2', {}, title),
      ...content,
      createElement('button', { type: 'button', onclick: () => dialog.close() }, dismissLabel)
    );
    const dialog: HTMLDialogElement = createElement(
      'dialog',
      { className: 'system-dialog', dir: 'ltr', ariaLabel: title },
      form
    );
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(false);
    });
    document.body.append(dialog);
    dialog.showModal();
  });
}
