import { create } from 'zustand';

export const useOutbox = create(() => ({ items: [], damagedCount: 0 }));

export const itemsToSend = () => useOutbox.getState().items.filter(item => !item.refusal);

export const hasItemsToSend = () => itemsToSend().length > 0;
