import { createContext, useContext, useEffect, useReducer, useState } from 'react';
import { createStore } from '../services/storage/store';
import { useAdapters } from './AdaptersContext';
import { NOT_OPENED, savedDataReducer } from './savedDataReducer';

const SavedDataContext = createContext(null);
const StoreContext = createContext(null);

export function SavedDataProvider({ children }) {
  const { storage } = useAdapters();
  const [savedData, dispatch] = useReducer(savedDataReducer, NOT_OPENED);
  const [store] = useState(() => createStore(storage, dispatch));

  useEffect(() => {
    store.open();
  }, [store]);

  return (
    <StoreContext value={store}>
      <SavedDataContext value={savedData}>{children}</SavedDataContext>
    </StoreContext>
  );
}

export function useSavedData() {
  return useContext(SavedDataContext);
}

export function useStore() {
  return useContext(StoreContext);
}
