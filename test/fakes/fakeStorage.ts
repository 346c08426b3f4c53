import type { KeyValueStorage } from '../../src/services/device/KeyValueStorage';
import type { SecureStorage } from '../../src/services/device/SecureStorage';
import type { TemporaryFiles } from '../../src/services/device/TemporaryFiles';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }
}

export class FakeSecureStorage implements SecureStorage {
  value: string | null = null;

  async getValue() {
    return this.value;
  }

  async setValue(value: string) {
    this.value = value;
  }

  async removeValue() {
    this.value = null;
  }
}

export class FakeTemporaryFiles implements TemporaryFiles {
  /** Base64 content by file path. */
  readonly files = new Map<string, string>();

  async writeFile(fileName: string, base64Content: string) {
    const filePath = `/cache/${fileName}`;
    this.files.set(filePath, base64Content);
    return filePath;
  }

  async removeAllFiles() {
    this.files.clear();
  }
}
