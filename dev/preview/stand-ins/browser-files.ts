/** Opens the browser's file chooser. */
export function chooseFiles(options: { accept?: string; multiple?: boolean } = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function offerDownload(fileName: string, content: Blob): void {
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(content), download: fileName }).click();
}
