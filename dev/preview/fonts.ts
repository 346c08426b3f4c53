import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import { fonts } from '../../src/theme/typography';

const textFonts = Object.values(fonts).map(family => ({
  family,
  url: new URL(`../../src/assets/fonts/${family}.ttf`, import.meta.url).href,
}));

const iconFont = { family: 'MaterialDesignIcons', url: iconFontUrl };

export async function loadFonts(): Promise<void> {
  const fontFaces = await Promise.all(
    [...textFonts, iconFont].map(({ family, url }) => new FontFace(family, `url("${url}")`).load()),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}
