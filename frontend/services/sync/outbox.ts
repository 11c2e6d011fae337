import { ApiError } from '@calendula/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { parseStored } from '../../utils/json';
import { Store } from '../../utils/store';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
/** After this many 5xx responses in a row, an item blocks only its own resource. */
const SERVER_ERRORS_BEFORE_BYPASS = 2;

export interface OutboxItem<Payload> {
  id: string;
  sequence: number;
  /** Items with the same key are never reordered. */
  resourceKey: string;
  /** `sent` lasts until `onSent` resolves. `refused` lasts until the item is removed. */
  status: 'waiting' | 'sent' | 'refused';
  refusalCode?: string;
  payload: Payload;
}

export interface OutboxOptions<Payload> {
  /** The prefix of this outbox's AsyncStorage keys. Each item has a key of its own. */
  keyPrefix: string;
  payloadSchema: v.GenericSchema<unknown, Payload>;
  /** Resolves with the server's response, which must echo the item's id. */
  send: (item: OutboxItem<Payload>) => Promise<{ id: string }>;
  /** Runs after the server has stored the item. It is retried until it resolves. */
  onSent: (item: OutboxItem<Payload>) => Promise<void>;
}

/** A persistent queue that uploads its items in order, and retries until the server has each. */
export class Outbox<Payload> extends Store<OutboxItem<Payload>[]> {
  private isRunning = false;
  private isFlushing = false;
  private isFlushRequested = false;
  private retryCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly serverErrorCounts = new Map<string, number>();
  private readonly finishingIds = new Set<string>();

  constructor(private readonly options: OutboxOptions<Payload>) {
    super([]);
  }

  /** Reads the stored items. A corrupt one is skipped and left on disk. */
  async load() {
    const itemSchema = v.object({
      id: v.string(),
      sequence: v.number(),
      resourceKey: v.string(),
      status: v.picklist(['waiting', 'sent', 'refused']),
      refusalCode: v.optional(v.string()),
      payload: this.options.payloadSchema,
    });
    const allKeys = await AsyncStorage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(this.options.keyPrefix));
    const rows = await AsyncStorage.multiGet(keys);
    const items = rows.flatMap(([, text]) => parseStored(text, itemSchema) ?? []);
    this.setState(items.sort((first, second) => first.sequence - second.sequence));
  }

  start() {
    this.isRunning = true;
    this.flush();
  }

  stop() {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves once the item is on disk, and rejects if it could not be stored. */
  async add(id: string, resourceKey: string, payload: Payload) {
    await this.runInOrder(async () => {
      if (this.getState().some((item) => item.id === id)) return;
      const sequence = (this.getState().at(-1)?.sequence ?? 0) + 1;
      const item: OutboxItem<Payload> = { id, sequence, resourceKey, status: 'waiting', payload };
      await AsyncStorage.setItem(this.options.keyPrefix + id, JSON.stringify(item));
      this.setState([...this.getState(), item]);
    });
    this.flush();
  }

  remove(id: string) {
    return this.runInOrder(async () => {
      await AsyncStorage.removeItem(this.options.keyPrefix + id);
      this.setState(this.getState().filter((item) => item.id !== id));
    });
  }

  /** Sends the waiting items now, without waiting for the retry delay. */
  flush = () => {
    this.isFlushRequested = true;
    if (!this.isFlushing) void this.runFlushLoop();
  };

  private async runFlushLoop() {
    this.isFlushing = true;
    while (this.isRunning && this.isFlushRequested) {
      this.isFlushRequested = false;
      await this.sendWaitingItems();
    }
    this.isFlushing = false;
    const items = this.getState();
    items.filter((item) => item.status === 'sent').forEach((item) => void this.finishItem(item));
    if (items.some((item) => item.status === 'waiting')) this.scheduleRetry();
    else if (!items.some((item) => item.status === 'sent')) this.retryCount = 0;
  }

  private async sendWaitingItems() {
    const blockedResources = new Set<string>();
    for (const item of this.getState()) {
      if (!this.isRunning) return;
      if (item.status !== 'waiting' || blockedResources.has(item.resourceKey)) continue;
      try {
        await this.sendItem(item);
      } catch (error) {
        if (this.countServerError(item, error) < SERVER_ERRORS_BEFORE_BYPASS) return;
        blockedResources.add(item.resourceKey);
      }
    }
  }

  /** Resolves when the item has left the queue, and rejects if it must be tried again. */
  private async sendItem(item: OutboxItem<Payload>) {
    let receipt;
    try {
      receipt = await this.options.send(item);
    } catch (error) {
      if (!(error instanceof ApiError) || error.isTransient || error.endsSession) throw error;
      return this.replaceItem({ ...item, status: 'refused', refusalCode: error.code });
    }
    if (receipt.id !== item.id) throw new Error(`The response does not echo id ${item.id}`);
    this.retryCount = 0;
    this.serverErrorCounts.delete(item.id);
    await this.replaceItem({ ...item, status: 'sent' });
  }

  /** Returns the item's number of consecutive 5xx responses, including `error`. */
  private countServerError({ id }: OutboxItem<Payload>, error: unknown): number {
    const isServerError = error instanceof ApiError && error.status >= 500;
    const count = isServerError ? (this.serverErrorCounts.get(id) ?? 0) + 1 : 0;
    this.serverErrorCounts.set(id, count);
    return count;
  }

  private async finishItem(item: OutboxItem<Payload>) {
    if (!this.isRunning || this.finishingIds.has(item.id)) return;
    this.finishingIds.add(item.id);
    try {
      await this.options.onSent(item);
      await this.remove(item.id);
    } catch {
      this.scheduleRetry();
    } finally {
      this.finishingIds.delete(item.id);
    }
  }

  private scheduleRetry() {
    clearTimeout(this.retryTimer);
    if (!this.isRunning) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(this.flush, delayMs * (0.5 + Math.random() / 2));
  }

  /** Memory changes first: if storage is full, the queue must still advance and free space. */
  private replaceItem(item: OutboxItem<Payload>) {
    return this.runInOrder(async () => {
      if (!this.getState().some((other) => other.id === item.id)) return;
      this.setState(this.getState().map((other) => (other.id === item.id ? item : other)));
      await AsyncStorage.setItem(this.options.keyPrefix + item.id, JSON.stringify(item));
    });
  }

  /** Runs storage changes one at a time, so that sequence numbers follow the order of calls. */
  private runInOrder(change: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(change, change);
    this.lastWrite = result;
    return result;
  }
}
