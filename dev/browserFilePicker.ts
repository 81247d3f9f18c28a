import type { FilePicker, PickedFile } from '@/services/services';
import noop from 'lodash/noop';

function wrapFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    releaseCopy: noop,
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    const finishPicking = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? wrapFile(file) : null);
    };
    input.type = 'file';
    input.hidden = true;
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
}

export const browserFilePicker: FilePicker = { pickFile };
