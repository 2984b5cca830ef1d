export class Haptics {
  /** The `kind` of every vibration. */
  playedKinds = [];

  play(kind) {
    this.playedKinds.push(kind);
  }
}
