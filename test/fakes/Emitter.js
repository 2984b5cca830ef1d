export class Emitter {
  listeners = new Set();

  /** Returns a function that removes `listener`. */
  addListener(listener) {
    // The wrapper lets one function be added and removed more than once.
    const wrapper = (...args) => listener(...args);
    this.listeners.add(wrapper);
    return () => this.listeners.delete(wrapper);
  }

  emit(...args) {
    [...this.listeners].forEach(listener => listener(...args));
  }
}
