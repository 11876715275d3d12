/** A network that `setHasNetwork` switches, as airplane mode does. */
export function createFakeConnectivity() {
  const listeners = new Set();
  let hasNetwork = true;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(hasNetwork);
      return () => listeners.delete(listener);
    },
    setHasNetwork(value) {
      hasNetwork = value;
      listeners.forEach(listener => listener(hasNetwork));
    },
  };
}
