export interface Latch {
  /** Fulfilled by the first call of `open`. */
  opened: Promise<true>;
  open(): void;
}

export function latch(): Latch {
  let open = () => {};
  const opened = new Promise<true>(resolve => {
    open = () => resolve(true);
  });
  return { opened, open };
}
