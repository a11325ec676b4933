/** Opens the browser's file dialog. Gives no files if the user backs out. */
export const chooseFiles = (settings: Partial<HTMLInputElement>) =>
  new Promise<File[]>(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', hidden: true }, settings);
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    // Safari forgets an input that is not in the page.
    document.body.append(input);
    input.click();
  });
