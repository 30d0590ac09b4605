import type {
  ImagePicker,
  PickOptions,
  PickResult,
} from '../../src/device/ImagePicker';

/** Opens the browser's file chooser for both sources, and does not scale images. */
export class BrowserImagePicker implements ImagePicker {
  isCameraDenied = false;

  async pickImage({ source }: PickOptions): Promise<PickResult> {
    if (source === 'camera' && this.isCameraDenied) {
      return { outcome: 'camera_denied' };
    }
    const file = await chooseFile();
    if (!file) {
      return { outcome: 'cancelled' };
    }
    const uri = URL.createObjectURL(file);
    return {
      outcome: 'picked',
      image: { uri, byteCount: file.size, formValue: file },
    };
  }

  async openSettings(): Promise<void> {
    alert('A phone opens its settings here. Clear "Camera denied" instead.');
  }
}

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
