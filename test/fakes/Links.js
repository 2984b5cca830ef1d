import { Emitter } from './Emitter';

export class Links {
  /** The URL that launched the app. */
  initialUrl = null;
  urlEmitter = new Emitter();

  async getInitialUrl() {
    return this.initialUrl;
  }

  addListener(listener) {
    return this.urlEmitter.addListener(listener);
  }

  /** The system opens `url` in the running app. */
  open(url) {
    this.urlEmitter.emit(url);
  }
}
