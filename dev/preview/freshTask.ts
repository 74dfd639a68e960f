/** Resolves in a task of its own. Unlike a timer, a message is not held back in a hidden tab. */
export const freshTask = (): Promise<void> =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
