/// <reference lib="dom.iterable" />
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

/** Expo's own loader gives up on a slow download, and takes a font that failed once for loaded. */
export async function fetchIconFont(): Promise<void> {
  const family = MaterialIcons.getFontFamily();
  document.fonts.add(await new FontFace(family, `url("${MaterialIcons.font[family]}")`).load());
}
