import {execFileSync, spawn} from 'node:child_process';
import {closeSync, mkdtempSync, openSync, readSync, rmSync, writeSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {createStore} from 'zustand/vanilla';

import {calculateHaversineM} from '../../../src/domain/geo';

/**
 * The Wear OS app's Kotlin logic in a JVM, with the methods of `FakeWatch`. It is reached through
 * named pipes, because those methods are synchronous.
 */
export class WearSimulator {
  readonly store = createStore(() => ({}));
  private readonly directory = mkdtempSync(path.join(tmpdir(), 'wear-'));
  private readonly buffer = Buffer.alloc(65_536);
  private readonly inputFd: number;
  private readonly outputFd: number;
  private readonly clock;

  constructor(
    {clock, replay},
    private readonly transmitJson: (json: string) => void,
  ) {
    this.clock = clock;
    const [inputPath, outputPath] = ['input', 'output'].map(name =>
      path.join(this.directory, name),
    );
    execFileSync('mkfifo', [inputPath, outputPath]);
    const command =
      'exec java -XX:TieredStopAtLevel=1 -cp "$WEAR_CLASSPATH" app.waypace.wear.SimulatorKt <"$0" >"$1"';
    spawn('sh', ['-c', command, inputPath, outputPath], {stdio: 'inherit'});
    this.inputFd = openSync(inputPath, 'w');
    this.outputFd = openSync(outputPath, 'r');
    let previousPoint;
    replay.events.on('point', point => {
      const stepM = calculateHaversineM(previousPoint ?? point, point);
      previousPoint = point;
      this.sendInput({type: 'sample', location: point, stepM, hr: point.hr});
    });
  }

  openApp() {
    this.sendInput({type: 'tick'});
    this.clock.startInterval(() => this.sendInput({type: 'tick'}), 1000);
  }

  restartApp() {
    this.sendInput({type: 'restart'});
  }

  startWorkout() {
    this.sendInput({type: 'start'});
  }

  controlWorkout(action: string) {
    this.sendInput({type: 'control', action});
  }

  markLap() {
    this.sendInput({type: 'lap'});
  }

  receiveMessage(json: string) {
    this.sendInput({type: 'message', json});
  }

  /** The JVM exits at the end of its input. */
  stopProcess() {
    closeSync(this.inputFd);
    closeSync(this.outputFd);
    rmSync(this.directory, {recursive: true});
  }

  private sendInput(input: object) {
    writeSync(this.inputFd, `${JSON.stringify({...input, timeMs: this.clock.getTimeMs()})}\n`);
    let line = '';
    while (!line.endsWith('\n')) {
      const byteCount = readSync(this.outputFd, this.buffer);
      if (byteCount === 0) {
        throw new Error(`the simulator exited at the input ${JSON.stringify(input)}`);
      }
      line += this.buffer.toString('utf8', 0, byteCount);
    }
    const {messages, ...display} = JSON.parse(line);
    this.store.setState(display, true);
    messages.forEach(json => this.transmitJson(json));
  }
}
