import type { ImagePicker, PickResult } from '../../src/device/ImagePicker';
import { buildPickedImage } from '../builders/media';

export class FakeImagePicker implements ImagePicker {
  private result: PickResult = { outcome: 'picked', image: buildPickedImage() };
  readonly pickImage = jest.fn(async () => this.result);
  readonly openSettings = jest.fn(async () => {});

  setResult(result: PickResult) {
    this.result = result;
  }
}
