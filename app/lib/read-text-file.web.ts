import type { DocumentPickerAsset } from 'expo-document-picker';

export const readTextFile = async ({ file }: DocumentPickerAsset): Promise<string> =>
  (await file?.text()) ?? '';
