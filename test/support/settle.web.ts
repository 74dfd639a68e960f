/** For the screenshots, which run the stand-ins in a browser. A timer there would take 4 ms. */
export const settle = () =>
  new Promise<void>((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
