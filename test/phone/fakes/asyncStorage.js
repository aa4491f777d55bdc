// AsyncStorage's native module. The library's own JavaScript runs on top of it.

const asyncStorage = {
  entries: new Map(),
  /** A message for each native method that is to fail, such as `{ multiSet: 'disk is full' }`. */
  faults: {},

  reset() {
    asyncStorage.entries.clear();
    asyncStorage.faults = {};
  },
};

const { entries } = asyncStorage;

const methods = {
  getAllKeys: () => [...entries.keys()],
  multiGet: keys => keys.map(key => [key, entries.get(key) ?? null]),
  multiSet: pairs => pairs.forEach(([key, text]) => entries.set(key, text)),
  multiRemove: keys => keys.forEach(key => entries.delete(key)),
};

asyncStorage.nativeModule = Object.fromEntries(
  Object.entries(methods).map(([name, method]) => [
    name,
    async (...args) => {
      const callback = args.pop();
      const message = await asyncStorage.faults[name];
      return message ? callback({ message }) : callback(null, method(...args));
    },
  ]),
);

module.exports = { asyncStorage };
