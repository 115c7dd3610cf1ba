import { Paths } from 'expo-file-system';

export async function freeDiskBytes(): Promise<number> {
  return Paths.availableDiskSpace;
}
