/** Records calls and plays nothing. */
export class SoundPlayer {
  /** `{ method: 'play', fileUri }` and `{ method: 'stop' }`, oldest first. */
  calls = [];
  playingUri = null;

  onEnd = null;
  shouldFailNextPlay = false;

  async play(fileUri, onEnd) {
    this.calls.push({ method: 'play', fileUri });
    this.clearPlayback();
    if (this.shouldFailNextPlay) {
      this.shouldFailNextPlay = false;
      throw new Error(`Cannot load ${fileUri}`);
    }
    this.playingUri = fileUri;
    this.onEnd = onEnd;
  }

  stop() {
    this.calls.push({ method: 'stop' });
    this.clearPlayback();
  }

  /** Ends the playback as if the sound had reached its end. */
  finishPlayback() {
    const { onEnd } = this;
    this.clearPlayback();
    onEnd?.();
  }

  failNextPlay() {
    this.shouldFailNextPlay = true;
  }

  clearPlayback() {
    this.playingUri = null;
    this.onEnd = null;
  }
}
