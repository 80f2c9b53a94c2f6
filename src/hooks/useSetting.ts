import { changeSettings, selectSettings } from '../store/syncedSlice';
import type { Settings } from '../types/settings';
import { useAppDispatch, useAppSelector } from './storeHooks';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const dispatch = useAppDispatch();
  const currentValue = useAppSelector((state) => selectSettings(state)[key]);

  function setValue(value: Settings[Key]): void {
    if (value !== currentValue) dispatch(changeSettings({ [key]: value }));
  }
  return [currentValue, setValue];
}
