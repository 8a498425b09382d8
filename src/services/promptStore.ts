import { useSyncExternalStore } from 'react';
import type { MenuItem, MenuOptions } from './dialogs';

type PromptOptions<Value> = MenuOptions<Value> & { message?: string };

export type PromptItem = Omit<MenuItem<unknown>, 'value'> & { select(): void };

export type Prompt = Omit<PromptOptions<unknown>, 'items'> & { items: PromptItem[]; cancel(): void };

/** Connects a promise-based menu or dialog to the component that draws it. */
export type PromptStore = {
  /** Cancels the prompt that is already open, if there is one. */
  showPrompt<Value>(options: PromptOptions<Value>): Promise<Value | null>;
  getPrompt(): Prompt | null;
  subscribe(listener: () => void): () => void;
};

export function createPromptStore(): PromptStore {
  const listeners = new Set<() => void>();
  let openPrompt: Prompt | null = null;

  function setPrompt(prompt: Prompt | null): void {
    openPrompt = prompt;
    listeners.forEach((listener) => listener());
  }

  function showPrompt<Value>({ items, ...text }: PromptOptions<Value>): Promise<Value | null> {
    openPrompt?.cancel();
    return new Promise((resolve) => {
      function closePrompt(value: Value | null): void {
        setPrompt(null);
        resolve(value);
      }
      setPrompt({
        ...text,
        items: items.map(({ value, ...item }) => ({ ...item, select: () => closePrompt(value) })),
        cancel: () => closePrompt(null),
      });
    });
  }

  return {
    showPrompt,
    getPrompt: () => openPrompt,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function usePrompt(store: PromptStore): Prompt | null {
  return useSyncExternalStore(store.subscribe, store.getPrompt);
}
