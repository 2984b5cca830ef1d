import { Emitter } from './Emitter';

export class AppLifecycle {
  isSplashScreenVisible = true;
  activeEmitter = new Emitter();

  addActiveListener(listener) {
    return this.activeEmitter.addListener(listener);
  }

  hideSplashScreen() {
    this.isSplashScreenVisible = false;
  }

  /** The user leaves the app or returns to it. */
  setActive(isActive) {
    this.activeEmitter.emit(isActive);
  }
}
