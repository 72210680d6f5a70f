import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { createStateStorage, PERSISTED_SLICE_NAMES } from './persistence/stateStorage';
import { FORMAT_VERSION } from './persistence/valueStorage';
import { reduceRoot } from './rootReducer';
import { reportStorageResult, reportUnreadableQueue } from './slices/runtime';

/** redux-persist writes on a timer, which Android suspends in the background. An edit cannot wait for it. */
function flushOnQueueChange(store) {
  let { mutationQueue } = store.getState();
  store.subscribe(() => {
    if (store.getState().mutationQueue !== mutationQueue) {
      mutationQueue = store.getState().mutationQueue;
      store.persistor.flush();
    }
  });
}

/**
 * Returns the Redux store, with its `persistor`. Thunks receive `services`, plus `stateStorage` and
 * `flushState`, as their third argument.
 */
export function createStore(services) {
  const stateStorage = createStateStorage({
    storage: services.storage,
    createId: services.createId,
    onWriteResult(isSuccessful) {
      if (isSuccessful !== store.getState().runtime.isStorageWritable) {
        store.dispatch(reportStorageResult(isSuccessful));
      }
    },
    onUnreadableQueue: () => store.dispatch(reportUnreadableQueue()),
  });
  const persistConfig = {
    key: 'root',
    version: FORMAT_VERSION,
    storage: stateStorage,
    whitelist: PERSISTED_SLICE_NAMES,
    serialize: false,
    deserialize: false,
    // After a timeout redux-persist would overwrite slow storage with the initial state.
    timeout: 0,
  };
  const flushState = () => store.persistor.flush();

  const store = configureStore({
    reducer: persistReducer(persistConfig, reduceRoot),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, stateStorage, flushState } },
        // Both checks traverse the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.persistor = persistStore(store);
  flushOnQueueChange(store);
  return store;
}
