import type { LocalFile } from './local-file';

const read = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const sizeOf = async (uri: string): Promise<number> => (await read(uri)).size;

export const toPart = ({ uri }: LocalFile): Promise<Blob> => read(uri);
