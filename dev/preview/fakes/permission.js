/**
 * Returns `getPermission` and `requestPermission` for the status in `device.state[stateKey]`:
 * 'undetermined' (the default), 'granted' or 'denied'. The system prompt answers with
 * `device.state.promptAnswer`, which defaults to 'granted'.
 */
export function createFakePermission(device, stateKey) {
  const getStatus = () => device.state[stateKey] ?? 'undetermined';
  return {
    getPermission: async () => ({ status: getStatus() }),
    async requestPermission() {
      if (getStatus() === 'undetermined')
        device.update({ [stateKey]: device.state.promptAnswer ?? 'granted' });
      return { status: getStatus() };
    },
  };
}
