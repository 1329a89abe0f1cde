import {v4 as generateUuid} from 'uuid';

import {
  type Envelope,
  type PhoneMessage,
  WATCH_PROTOCOL_VERSION,
  type WatchMessage,
} from '../../domain/watch/watchMessages';
import type {Clock} from '../../platform/clock';

type Message = PhoneMessage | WatchMessage;

const MAX_LIVE_MESSAGE_AGE_MS = 10_000;
const LIVE_TYPES: Message['type'][] = ['state', 'cue', 'command', 'lap', 'heartRate'];
/** A message of these types supersedes the earlier ones of its type. */
const ORDERED_TYPES: Message['type'][] = ['settings', 'state', 'command', 'heartRate'];

/** One end of the protocol: it adds the envelope, and drops late, repeated and superseded messages. */
export class MessageCodec<Outgoing extends Message, Incoming extends Message> {
  private readonly senderId = generateUuid();
  private readonly highestSequences = new Map<string, number>();
  private sequence = 0;

  constructor(private readonly clock: Clock) {}

  encodeMessage(message: Outgoing): string {
    this.sequence += 1;
    const envelope: Envelope = {
      version: WATCH_PROTOCOL_VERSION,
      senderId: this.senderId,
      sequence: this.sequence,
      sentAtMs: Math.round(this.clock.getTimeMs()),
    };
    return JSON.stringify({...envelope, ...message});
  }

  /** Returns null for a message to ignore. Throws for invalid JSON and for another version. */
  decodeMessage(json: string): Incoming | null {
    const message: Envelope & Incoming = JSON.parse(json);
    if (message.version !== WATCH_PROTOCOL_VERSION) {
      throw new Error(`version must be ${WATCH_PROTOCOL_VERSION}, got ${message.version}`);
    }
    const ageMs = this.clock.getTimeMs() - message.sentAtMs;
    const isExpired = LIVE_TYPES.includes(message.type) && ageMs > MAX_LIVE_MESSAGE_AGE_MS;
    return !isExpired && this.registerSequence(message) ? message : null;
  }

  /** Returns whether the message is new. */
  private registerSequence({type, senderId, sequence}: Envelope & Message): boolean {
    if (type !== 'cue' && !ORDERED_TYPES.includes(type)) {
      return true;
    }
    const key = `${senderId}:${type === 'cue' ? sequence : type}`;
    const isNew = sequence > (this.highestSequences.get(key) ?? 0);
    if (isNew) {
      this.highestSequences.set(key, sequence);
    }
    return isNew;
  }
}
