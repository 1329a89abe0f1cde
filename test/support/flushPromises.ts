/** Lets the services finish their pending work. No fake waits for a timer or for real I/O. */
export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
