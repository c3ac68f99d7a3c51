/** Lets the screen render and take touches. An awaited promise alone does not, because it is a microtask. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
