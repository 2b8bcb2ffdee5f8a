export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    on(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** An emitter that also tells each new listener its current value. */
export function createReporter<Value>(current: Value) {
  const emitter = createEmitter<Value>();
  return {
    on(listener: (value: Value) => void) {
      listener(current);
      return emitter.on(listener);
    },
    emit: (value: Value) => emitter.emit((current = value)),
  };
}
