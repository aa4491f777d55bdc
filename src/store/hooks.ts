import { useDispatch, useSelector } from 'react-redux';
import type { Device } from '../utils/device/types';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** What a screen may know of the device: where it picks from, and the addresses of its files. */
export function useDeviceFacts() {
  const { picker, files } = useAppDispatch()((_, __, { device }): Device => device);
  return { origins: picker.origins, outputUrl: files.outputUrl, thumbnailUrl: files.thumbnailUrl };
}
