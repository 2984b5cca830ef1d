/** The part of MMKV that the app uses, in memory. */
export class Storage {
  /** While true, every write throws. */
  isFull = false;

  constructor(initialValues = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  getString(key) {
    return this.values.get(key);
  }

  set(key, value) {
    if (this.isFull) {
      throw new Error(`No space left to set key ${key}`);
    }
    this.values.set(key, value);
  }

  clearAll() {
    this.values.clear();
  }
}

/** Encodes `{ [collectionName]: data }` as the app stores it. */
export const toStoredValues = collections =>
  Object.fromEntries(
    Object.entries(collections).map(([name, data]) => [
      name,
      JSON.stringify({ version: 1, data }),
    ]),
  );
