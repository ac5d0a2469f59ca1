const zustand = jest.requireActual('zustand');
const resetFunctions = new Set<() => void>();

/** Replaces zustand in Jest, so that module-level stores can return to their initial state. */
export const resettableZustand = {
  ...zustand,
  create(initializer: unknown) {
    const store = zustand.create(initializer);
    resetFunctions.add(() => store.setState(store.getInitialState(), true));
    return store;
  },
};

export function resetStores() {
  resetFunctions.forEach((resetStore) => resetStore());
}
