type Choice = Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>;

export const askForFiles = (choice: Choice) =>
  new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, choice);
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    // Safari forgets an input that is not in the document while its dialog is open.
    document.body.append(input);
    input.click();
  });
