/** Maps each event name to the arguments of its listeners. */
type EventMap = Record<string, unknown[]>;

export class EventEmitter<Events extends EventMap> {
  private readonly listeners: { [Name in keyof Events]?: Set<(...args: Events[Name]) => void> } = {};

  /** Returns a function that unsubscribes. */
  addListener<Name extends keyof Events>(name: Name, listener: (...args: Events[Name]) => void): () => void {
    const listeners = this.listeners[name] ?? new Set();
    this.listeners[name] = listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  hasListeners(name: keyof Events): boolean {
    return Boolean(this.listeners[name]?.size);
  }

  emitEvent<Name extends keyof Events>(name: Name, ...args: Events[Name]): void {
    for (const listener of [...(this.listeners[name] ?? [])]) listener(...args);
  }
}
