import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { create } from 'zustand';
import { backoffMs } from '@/lib/backoff';
import { fetchIconFont } from './fetch-icon-font';

/** One font serves all icons. It is asked for until it comes. */
export const useIconFont = create<'loading' | 'missing' | 'ready'>((set) => {
  async function load(failures: number): Promise<void> {
    try {
      await fetchIconFont();
      await MaterialIcons.loadFont();
      set('ready', true);
    } catch {
      set('missing', true);
      setTimeout(() => void load(failures + 1), backoffMs(failures));
    }
  }
  void load(0);
  return 'loading';
});
