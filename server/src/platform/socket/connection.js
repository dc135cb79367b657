import { randomUUID } from 'node:crypto';
import { badInput, LANGUAGES, SECOND, SOCKET_SIGNED_OUT } from '@nogoya/rules';
import pLimit from 'p-limit';
import { readJson, shapeRefusal } from '../input/validation.js';
import { forbidden, signedOut } from '../refusals.js';
import { toRefusal } from '../toRefusal.js';
import { callerChannel, sessionChannel, socketChannel } from './channels.js';

const MAX_WAITING_FRAMES = 32;
const MAX_UNSENT_BYTES = 8 * 1024 * 1024;
const CLOSE_GRACE_MS = 2 * SECOND;

const unknownFrame = badInput('unknown_frame', {
  fr: 'Ce type de trame est inconnu.',
  en: 'This type of frame is unknown.',
});

/** One client's socket: who it belongs to, and its frames handled one at a time, in order. */
export class Connection {
  id = randomUUID();
  caller = null;
  #socket;
  #language;
  #parts;
  #clock;
  #token;
  #isSentAway = false;
  #inTurn = pLimit(1);
  #quietSweeps = 0;
  #subscriptions = [];

  constructor(socket, language, parts) {
    this.#socket = socket;
    this.#language = language;
    this.#parts = parts;
    this.#clock = parts.newContext().clock;
    socket.on('error', () => {}); // ws closes the socket itself, with the code that fits.
    socket.on('pong', () => this.#heard());
    socket.on('message', data => this.#enqueue(data));
    this.ended = new Promise(resolve => socket.once('close', resolve)).then(() => this.#end());
  }

  /** A frame that is published to a whole channel names in `notToSocket` the one to leave out. */
  send({ notToSocket, ...frame }) {
    if (notToSocket !== this.id && !this.closeIfExpired()) this.#write(frame);
  }

  close(code) {
    this.#isSentAway = true;
    this.#socket.close(code);
    setTimeout(() => this.#socket.terminate(), CLOSE_GRACE_MS).unref();
  }

  closeIfExpired() {
    const expired = this.caller?.expiresAt <= this.#clock.now();
    if (expired) this.close(SOCKET_SIGNED_OUT);
    return expired;
  }

  /** Ends a socket that has stopped answering, or that never said who it is. */
  sweep() {
    if (this.closeIfExpired()) return;
    if (++this.#quietSweeps > 2) this.#socket.terminate();
    else if (this.#quietSweeps === 2) this.#socket.ping();
  }

  /** Has the client fetch what it may have missed. Its session's end may be one of those things. */
  async resync() {
    if (!this.caller) return;
    try {
      await this.#parts.authenticate(this.#context(), this.#token);
    } catch (error) {
      if (error.status === 401) return this.close(SOCKET_SIGNED_OUT);
    }
    this.send({ type: 'resync' });
  }

  #write(frame) {
    // A client that has stopped reading catches up when it comes back.
    if (this.#socket.bufferedAmount > MAX_UNSENT_BYTES) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(frame));
  }

  #heard() {
    if (this.caller) this.#quietSweeps = 0;
  }

  #context() {
    return this.#parts.newContext({ caller: this.caller, language: this.#language, socket: this });
  }

  #enqueue(data) {
    this.#heard();
    if (this.#inTurn.pendingCount >= MAX_WAITING_FRAMES) this.#socket.pause();
    this.#inTurn(async () => {
      await this.#parts.pace(this.caller?.id ?? this.id);
      // After a frame that closed the socket, the next one would be stored out of its turn.
      if (!this.#isSentAway) await this.#receive(data);
      if (this.#inTurn.pendingCount === 0) this.#socket.resume();
    });
  }

  async #receive(data) {
    const ctx = this.#context();
    let frame;
    try {
      frame = readJson(data);
      await (frame?.type === 'auth' ? this.#signIn(ctx, frame) : this.#dispatch(ctx, frame));
    } catch (error) {
      const refusal = toRefusal(error, ctx.log);
      const { type, clientTempId, appointmentId } = frame ?? {};
      const body = refusal.bodyIn(this.#language);
      this.#write({ ...body, type: 'error', refused: type, clientTempId, appointmentId });
      if (refusal.status === 401 && (this.caller || type === 'auth')) this.close(SOCKET_SIGNED_OUT);
    }
  }

  /** A later `auth` frame of the same session renews the token, so a call never has to reconnect. */
  async #signIn(ctx, { token, language }) {
    if (LANGUAGES.includes(language)) this.#language = language;
    const caller = await this.#parts.authenticate(ctx, typeof token === 'string' ? token : '');
    if (caller.role === 'staff') throw forbidden();
    if (this.caller && this.caller.sessionId !== caller.sessionId) throw signedOut();
    if (!this.caller) {
      const send = frame => this.send(frame);
      this.#subscriptions = [
        ctx.bus.subscribe(callerChannel(caller), send),
        ctx.bus.subscribe(socketChannel(this.id), send),
        ctx.bus.subscribe(sessionChannel(caller.sessionId), () => {
          this.caller.expiresAt = new Date(0);
          this.closeIfExpired();
        }),
      ];
    }
    this.caller = { ...caller };
    this.#token = token;
    this.#heard();
    this.send({ type: 'ready', now: ctx.now });
  }

  #dispatch(ctx, frame) {
    if (!this.caller || this.caller.expiresAt <= ctx.now) throw signedOut();
    if (frame?.type === 'ping') return this.send({ type: 'pong', now: ctx.now });
    const operation = this.#parts.operations.get(frame?.type);
    if (!operation) throw unknownFrame();
    if (!operation.access.includes(this.caller.role)) throw forbidden();
    const checked = { ...frame };
    if (!operation.validate(checked)) throw shapeRefusal(operation.validate.errors);
    return operation.handle(ctx, checked);
  }

  async #end() {
    await this.#inTurn(() => {});
    this.#subscriptions.forEach(unsubscribe => unsubscribe());
    if (!this.caller) return;
    const ctx = this.#context();
    for (const handle of this.#parts.closeHandlers) {
      await handle(ctx).catch(err => ctx.log.error({ err }, 'socket clean-up failed'));
    }
  }
}
