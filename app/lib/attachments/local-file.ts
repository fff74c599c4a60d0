import { File } from 'expo-file-system';

export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
}

export const sizeOf = async (uri: string): Promise<number> => new File(uri).size;

/** React Native streams a part that names a file; the DOM's types know only blobs. */
export const toPart = async ({ uri, name, mediaType }: LocalFile): Promise<Blob> =>
  ({ uri, name, type: mediaType }) as unknown as Blob;
